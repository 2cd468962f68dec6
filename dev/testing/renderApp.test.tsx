import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '../../src/domain/dates';
import { buildInspection, buildVehicle, TEST_NOW } from '../sampleData/recordBuilders';
import { renderApp } from './renderApp';

it('opens signed in with the given records', async () => {
  await renderApp({ records: [buildVehicle(), buildInspection()] });

  expect(screen.getByText('Permitted')).toBeOnTheScreen();
});

it('opens on sign-in in the given language', async () => {
  await renderApp({ isSignedIn: false, language: 'ja' });

  expect(screen.getByLabelText('メールアドレス')).toBeOnTheScreen();
});

it('syncs what the user saves to the fake API', async () => {
  const { user, driver } = await renderApp();

  await user.press(screen.getByRole('button', { name: 'Start inspection' }));
  await user.press(screen.getByRole('button', { name: 'All OK' }));
  await user.press(screen.getByRole('button', { name: 'Save inspection' }));

  expect(await screen.findByText('Recorded 1 / 4')).toBeOnTheScreen();
  expect(await driver.listRecords('inspection')).toHaveLength(1);
});

it('moves the clock of the running app', async () => {
  const { advanceTime } = await renderApp();

  await advanceTime(4 * HOUR_MS);

  expect(screen.getByText('Good afternoon')).toBeOnTheScreen();
});

it('restarts at a later time', async () => {
  const { restart } = await renderApp({ records: [buildVehicle(), buildInspection()] });

  await restart(TEST_NOW + DAY_MS);

  expect(screen.getByText('Recorded 0 / 4')).toBeOnTheScreen();
});
