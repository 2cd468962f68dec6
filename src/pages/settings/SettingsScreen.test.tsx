import { screen } from '@testing-library/react-native';

import { getButton } from '../../../dev/testing/getButton';
import { renderApp } from '../../../dev/testing/renderApp';

async function openSetting(user, name) {
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await user.press(getButton(name));
}

async function saveInspectionOffline({ user, setOnline }) {
  await setOnline(false);
  await user.press(getButton('Start inspection'));
  await user.press(getButton('All OK'));
  await user.press(getButton('Save inspection'));
}

it('keeps the chosen language after a restart', async () => {
  const { user, restart } = await renderApp();
  await openSetting(user, 'Appearance and language');
  await user.press(screen.getByRole('radio', { name: '日本語' }));

  await restart();

  expect(screen.getByText('おはようございます')).toBeOnTheScreen();
});

it('saves the business name to the account', async () => {
  const { user, driver } = await renderApp();
  await openSetting(user, /^Test Driver/);
  await user.paste(screen.getByLabelText('Business name'), 'Test Transport');

  await user.press(getButton('Save'));

  expect((await driver.http.get('/account')).data.businessName).toBe('Test Transport');
});

it('warns about unsynced records before signing out', async () => {
  const app = await renderApp();
  await saveInspectionOffline(app);

  await openSetting(app.user, 'Sign out');

  expect(await screen.findByText('1 record has not synced')).toBeOnTheScreen();
});

it('removes the token on sign-out', async () => {
  const { user, services } = await renderApp();
  await openSetting(user, 'Sign out');

  await user.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText('Forgot your password?')).toBeOnTheScreen();
  expect(await services.tokenStore.getToken()).toBeNull();
});

it('sends pending records on "Sync now"', async () => {
  const { user, api, driver } = await renderApp();
  api.setFailure('service_unavailable', '/records');
  await user.press(getButton('Start inspection'));
  await user.press(getButton('All OK'));
  await user.press(getButton('Save inspection'));
  await openSetting(user, /^1 record pending sync/);
  api.setFailure(null);

  await user.press(getButton('Sync now'));

  expect(await driver.listRecords('inspection')).toHaveLength(1);
});
