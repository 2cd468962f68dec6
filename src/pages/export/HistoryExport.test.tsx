import { screen } from '@testing-library/react-native';

import {
  buildInstant,
  buildRollCall,
  buildVehicle,
  buildWorkReport,
  SECOND_VEHICLE_ID,
} from '../../../dev/sampleData/recordBuilders';
import { getButton } from '../../../dev/testing/getButton';
import { renderApp } from '../../../dev/testing/renderApp';

const LONG_HISTORY = [
  buildVehicle({ id: SECOND_VEHICLE_ID, deletedAt: buildInstant('2023-01-01', '09:00') }),
  buildWorkReport({ date: '2022-05-10', vehicleId: SECOND_VEHICLE_ID }),
  buildRollCall(),
];

async function openHistoryExport(records, failure = null) {
  const app = await renderApp({ records: [buildVehicle(), ...records] });

  async function press(name) {
    await app.user.press(getButton(name));
    await app.advanceTime(100);
  }

  async function completeStep() {
    await press(/^Create the files/);
    for (const button of screen.getAllByRole('button', { name: 'Share' }))
      await app.user.press(button);
    await press('Continue');
  }

  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  await press(app.t('account.deletion.action'));
  app.api.setFailure(failure);
  await press(app.t('account.deletion.export'));
  return { ...app, press, completeStep };
}

it('shares a PDF and the CSV files of each range', async () => {
  const { completeStep, services } = await openHistoryExport(LONG_HISTORY);

  await completeStep();
  await completeStep();

  expect(services.sharing.sharedFiles.map(({ name }) => name)).toEqual([
    'keiroku_2022-05-01_2022-05-31.pdf',
    'keiroku_2022-05-01_2022-05-31.zip',
    'keiroku_2027-03-01_2027-03-31.pdf',
    'keiroku_2027-03-01_2027-03-31.zip',
  ]);
  expect(screen.getByText('Every period has been shared')).toBeOnTheScreen();
});

it('does not continue until each file has been shared', async () => {
  const { press, user } = await openHistoryExport(LONG_HISTORY);
  await press('Create the files (1 of 2)');

  await user.press(screen.getAllByRole('button', { name: 'Share' })[0]);

  expect(getButton('Continue')).toBeDisabled();
});

it('lists the ranges after a failed sync is retried', async () => {
  const { api, press } = await openHistoryExport(LONG_HISTORY, 'network');
  api.setFailure(null);

  await press('Try again');

  expect(screen.getByText('May 2022')).toBeOnTheScreen();
});

it('stays on a range whose export was refused', async () => {
  const { api, press, services } = await openHistoryExport(LONG_HISTORY);
  api.setFailure('service_unavailable');
  await press('Create the files (1 of 2)');
  api.setFailure(null);

  await press('Try again');

  expect(services.printing.createdPdfs.map(({ name }) => name)).toEqual([
    'keiroku_2022-05-01_2022-05-31.pdf',
  ]);
});

it('says when there is nothing to export', async () => {
  await openHistoryExport([]);

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
});
