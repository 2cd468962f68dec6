import { screen } from '@testing-library/react-native';

import {
  buildInspection,
  buildRollCall,
  buildVehicle,
  buildWorkReport,
} from '../../../dev/sampleData/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';

const FRIDAY = '2027-03-12';

function buildDayWithoutReport(date) {
  return [
    buildVehicle(),
    buildInspection({ date }),
    buildRollCall({ date }),
    buildRollCall({ date, phase: 'post' }),
  ];
}

it('opens the report that the previous working day lacks', async () => {
  const { press } = await renderApp({ records: buildDayWithoutReport(FRIDAY) });

  await press(/^12 Mar is not complete/);

  expect(screen.getByLabelText('End meter')).toBeOnTheScreen();
  expect(screen.getByText('Fri, 12 March · Every')).toBeOnTheScreen();
});

it.each([
  ['has all four records', [...buildDayWithoutReport(FRIDAY), buildWorkReport({ date: FRIDAY })]],
  ['is more than a week old', buildDayWithoutReport('2027-03-07')],
  [
    'ended at a failed alcohol check',
    [buildVehicle(), buildRollCall({ date: FRIDAY, alcoholMgL: 0.1 })],
  ],
])('says nothing about a day that %s', async (_description, records) => {
  await renderApp({ records });

  expect(screen.queryByText(/is not complete/)).toBeNull();
});
