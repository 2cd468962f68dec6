import { screen } from '@testing-library/react-native';

import {
  buildInspection,
  buildVehicle,
  SECOND_VEHICLE_ID,
} from '../../../dev/sampleData/recordBuilders';
import { getButton } from '../../../dev/testing/getButton';
import { renderApp } from '../../../dev/testing/renderApp';

const twoVehicles = [
  buildVehicle(),
  buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Hijet', plate: '横浜 480 れ 56-78' }),
];

async function openVehicles(records) {
  const app = await renderApp({ records });
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  await app.user.press(getButton('Vehicles'));
  return app;
}

async function deleteVehicle(user, name) {
  await user.press(getButton(name));
  await user.press(getButton('Delete this vehicle'));
  await user.press(getButton('Delete'));
}

async function listDefaultNames(driver) {
  const vehicles = await driver.listRecords('vehicle');
  return vehicles.filter(({ data }) => data.isDefault).map(({ data }) => data.name);
}

it('makes the vehicle from setup the default, with the odometer as typed', async () => {
  const { user, driver } = await renderApp({ records: [] });
  await user.paste(screen.getByLabelText('Plate number'), '品川 480 り 12-34');
  await user.paste(screen.getByLabelText('Vehicle name'), 'Work van');
  await user.paste(screen.getByLabelText('Odometer now'), '５２，３４０ km');

  await user.press(getButton('Start recording'));

  expect(await driver.listRecords('vehicle')).toMatchObject([
    { data: { isDefault: true, initialOdometer: 52_340 } },
  ]);
});

it('rejects a vehicle without a plate', async () => {
  const { user, driver } = await renderApp({ records: [] });
  await user.paste(screen.getByLabelText('Vehicle name'), 'Work van');

  await user.press(getButton('Start recording'));

  expect(screen.getByText('This is required')).toBeOnTheScreen();
  expect(await driver.listRecords('vehicle')).toEqual([]);
});

it('moves the default mark to the chosen vehicle', async () => {
  const { user, driver } = await openVehicles(twoVehicles);
  await user.press(getButton(/^Hijet/));
  await user.press(screen.getByRole('switch', { name: 'Use as the default vehicle' }));

  await user.press(getButton('Save vehicle'));

  expect(await listDefaultNames(driver)).toEqual(['Hijet']);
});

it('makes another vehicle the default when the default is deleted', async () => {
  const { user, driver } = await openVehicles(twoVehicles);

  await deleteVehicle(user, /^Every/);

  expect(await listDefaultNames(driver)).toEqual(['Hijet']);
});

it('keeps the records of a deleted vehicle', async () => {
  const { user, driver } = await openVehicles([buildVehicle(), buildInspection()]);

  await deleteVehicle(user, /^Every/);

  expect(screen.getByText('No vehicles yet')).toBeOnTheScreen();
  expect(await driver.listRecords('inspection')).toHaveLength(1);
});

it('shows the day of the vehicle that is chosen on Home', async () => {
  const { user } = await renderApp({ records: [...twoVehicles, buildInspection()] });

  await user.press(getButton(/^Switch vehicle/));
  await user.press(screen.getByRole('radio', { name: /^Hijet/ }));

  expect(getButton(/^Inspection, Not recorded/)).toBeOnTheScreen();
});

it('does not select the digits that are being typed into an empty number field', async () => {
  const { user } = await renderApp({ records: [] });

  await user.type(screen.getByLabelText('Odometer now'), '52', { skipBlur: true });

  expect(screen.getByLabelText('Odometer now')).toHaveProp('selectTextOnFocus', false);
});
