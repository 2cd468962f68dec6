import { screen } from '@testing-library/react-native';

import { buildCompleteDay } from '../../../dev/sampleData/completeDay';
import {
  buildInspection,
  buildRollCall,
  buildVehicle,
  type SampleRecord,
} from '../../../dev/sampleData/recordBuilders';
import { getButton } from '../../../dev/testing/getButton';
import { renderApp } from '../../../dev/testing/renderApp';

const DATE = '2027-03-10';
const { inspection, preRollCall, report, postRollCall } = buildCompleteDay(DATE);

async function openRecordCheck(records: SampleRecord[]) {
  const app = await renderApp({ records: [buildVehicle(), ...records] });
  await app.user.press(getButton('Record check'));
  return app;
}

it('opens the form of a missing record for its day, and clears once it is saved', async () => {
  const { user, driver } = await openRecordCheck([preRollCall, report, postRollCall]);

  await user.press(getButton('Inspection, Not recorded'));
  await user.press(getButton('All OK'));
  await user.press(getButton('Save inspection'));

  expect(screen.getByText('Nothing is missing')).toBeOnTheScreen();
  expect(await driver.listRecords('inspection')).toMatchObject([{ data: { date: DATE } }]);
});

it('opens the record that has an empty field, and clears once it is filled', async () => {
  const incomplete = buildRollCall({ ...postRollCall.data, operationReport: null });
  const { user } = await openRecordCheck([inspection, preRollCall, report, incomplete]);

  await user.press(getButton(/^Post roll call, Empty: Vehicle, road/));
  await user.press(getButton('Nothing to report'));
  await user.press(getButton('Save roll call'));

  expect(screen.getByText('Nothing is missing')).toBeOnTheScreen();
});

it('creates no record when a form is opened and left', async () => {
  const { user, driver } = await openRecordCheck([report]);

  await user.press(getButton('Pre roll call, Not recorded'));
  await user.press(getButton('Back'));

  expect(getButton('Pre roll call, Not recorded')).toBeOnTheScreen();
  expect(await driver.listRecords('roll_call')).toEqual([]);
});

it('explains that today is not checked yet', async () => {
  await openRecordCheck([buildInspection()]);

  expect(screen.getByText('No days to check')).toBeOnTheScreen();
  expect(screen.getByText(/still under way/)).toBeOnTheScreen();
});
