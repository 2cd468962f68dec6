import { screen } from '@testing-library/react-native';

import {
  buildAccident,
  buildInspection,
  buildInstant,
  buildRollCall,
  buildVehicle,
  buildWorkReport,
  type SampleRecord,
} from '../../../dev/sampleData/recordBuilders';
import { getButton } from '../../../dev/testing/getButton';
import { renderApp } from '../../../dev/testing/renderApp';

async function startDeleting(record: SampleRecord) {
  const app = await renderApp({ records: [buildVehicle(), record] });
  await app.user.press(screen.getByRole('tab', { name: 'Records' }));
  await app.user.press(getButton(/^(Inspection|Pre roll call|Work report|Accident), /));
  await app.user.press(getButton('Delete this record'));
  return app;
}

it.each([
  [
    'a roll call on its last retained day',
    buildRollCall({ date: '2026-03-15' }),
    /kept for 1 year.*15 Mar 2027/,
  ],
  ['a work report', buildWorkReport({ date: '2027-03-01' }), /1 year.*1 Mar 2028.*7 years/s],
  [
    'an accident',
    buildAccident({ occurredAt: buildInstant('2025-03-01', '10:00') }),
    /kept for 3 years.*1 Mar 2028/,
  ],
])('names the retention duty of %s and its date', async (_name, record, expected) => {
  await startDeleting(record);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  ['a roll call whose retention ended yesterday', buildRollCall({ date: '2026-03-14' })],
  ['an inspection', buildInspection()],
])('asks plainly before deleting %s', async (_name, record) => {
  await startDeleting(record);

  expect(screen.getByRole('heading', { name: 'Delete this record?' })).toBeOnTheScreen();
});

it('keeps the record when the driver cancels', async () => {
  const { user, driver } = await startDeleting(buildRollCall());

  await user.press(getButton('Cancel'));

  expect(await driver.listRecords('roll_call')).toHaveLength(1);
});
