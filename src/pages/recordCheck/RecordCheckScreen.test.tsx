import { screen } from '@testing-library/react-native';

import { buildCompleteDay } from '../../../dev/sampleData/completeDay';
import {
  buildInspection,
  buildRollCall,
  buildVehicle,
  type SampleRecord,
} from '../../../dev/sampleData/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';

const DATE = '2027-03-10';
const { inspection, preRollCall, report, postRollCall } = buildCompleteDay(DATE);

async function openRecordCheck(records: SampleRecord[]) {
  const app = await renderApp({ records: [buildVehicle(), ...records] });
  await app.user.press(screen.getByRole('button', { name: 'Record check' }));
  return app;
}

it('opens the form of a missing record for its day, and clears once it is saved', async () => {
  const { user, driver } = await openRecordCheck([preRollCall, report, postRollCall]);

  await user.press(screen.getByRole('button', { name: 'Inspection, Not recorded' }));
  await user.press(screen.getByRole('button', { name: 'All OK' }));
  await user.press(screen.getByRole('button', { name: 'Save inspection' }));

  expect(screen.getByText('Nothing is missing')).toBeOnTheScreen();
  expect(await driver.listRecords('inspection')).toMatchObject([{ data: { date: DATE } }]);
});

it('opens the record that has an empty field, and clears once it is filled', async () => {
  const incomplete = buildRollCall({ ...postRollCall.data, operationReport: null });
  const { user } = await openRecordCheck([inspection, preRollCall, report, incomplete]);

  await user.press(screen.getByRole('button', { name: /^Post roll call, Empty: Vehicle, road/ }));
  await user.press(screen.getByRole('button', { name: 'Nothing to report' }));
  await user.press(screen.getByRole('button', { name: 'Save roll call' }));

  expect(screen.getByText('Nothing is missing')).toBeOnTheScreen();
});

it('creates no record when a form is opened and left', async () => {
  const { user, driver } = await openRecordCheck([report]);

  await user.press(screen.getByRole('button', { name: 'Pre roll call, Not recorded' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('button', { name: 'Pre roll call, Not recorded' })).toBeOnTheScreen();
  expect(await driver.listRecords('roll_call')).toEqual([]);
});

it('counts the complete and the incomplete days', async () => {
  await openRecordCheck([report, ...Object.values(buildCompleteDay('2027-03-09'))]);

  expect(screen.getByText('1 day needs attention')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 recorded days complete')).toBeOnTheScreen();
});

it('explains that today is not checked yet', async () => {
  await openRecordCheck([buildInspection()]);

  expect(screen.getByText('No days to check')).toBeOnTheScreen();
  expect(screen.getByText(/still under way/)).toBeOnTheScreen();
});

it('checks an earlier month', async () => {
  const { user } = await openRecordCheck([buildInspection({ date: '2027-02-10' })]);

  await user.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(screen.getByRole('heading', { name: 'Wed, 10 February' })).toBeOnTheScreen();
});
