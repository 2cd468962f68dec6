import { screen } from '@testing-library/react-native';

import { getButton } from '../../../dev/testing/getButton';
import { renderApp } from '../../../dev/testing/renderApp';

async function signIn(user, { email, password }) {
  await user.paste(screen.getByLabelText('E-mail address'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(getButton('Sign in'));
}

it('shows a refusal inline and keeps the input', async () => {
  const { user, driver } = await renderApp({ isSignedIn: false });

  await signIn(user, { email: driver.email, password: 'not the password' });

  expect(screen.getByText('The e-mail address or password is incorrect.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(driver.email);
});

it('is busy during a slow call', async () => {
  const { user, driver, api } = await renderApp({ isSignedIn: false });
  api.setDelay(5000);

  await signIn(user, driver);

  expect(getButton('Sign in')).toBeBusy();
});

it('gives up after 15 seconds', async () => {
  const { user, driver, api, advanceTime } = await renderApp({ isSignedIn: false });
  api.setDelay(60_000);
  await signIn(user, driver);

  await advanceTime(15_000);

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});

it('explains throttling', async () => {
  const { user, driver, api } = await renderApp({ isSignedIn: false });
  api.setFailure('rate_limited');

  await signIn(user, driver);

  expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
});

it('does not offer vehicle setup on a new phone whose first pull failed', async () => {
  const { user, driver, api } = await renderApp({ isSignedIn: false });
  api.setFailure('network', '/sync');

  await signIn(user, driver);

  expect(await screen.findByText('Could not load your records')).toBeOnTheScreen();
  expect(screen.queryByText('Vehicle setup')).toBeNull();
});

describe('password reset', () => {
  async function requestCode() {
    const app = await renderApp({ isSignedIn: false });
    await app.user.paste(screen.getByLabelText('E-mail address'), app.driver.email);
    await app.user.press(getButton('Forgot your password?'));
    await app.user.press(getButton('Send code'));
    return { ...app, code: app.api.sentMail[0].text.match(/\d{8}/)[0] };
  }

  async function submitCode(user, code) {
    await user.paste(screen.getByLabelText('Code'), code);
    await user.paste(screen.getByLabelText('New password'), 'a new password');
    await user.press(getButton('Change password'));
  }

  it('accepts a code typed with a space', async () => {
    const { user, code } = await requestCode();

    await submitCode(user, `${code.slice(0, 4)} ${code.slice(4)}`);

    expect(await screen.findByText('Start inspection')).toBeOnTheScreen();
  });

  it('refuses a wrong code, and the old session stays valid', async () => {
    const { user, code, driver } = await requestCode();

    await submitCode(user, code === '00000000' ? '00000001' : '00000000');

    expect(screen.getByText(/The code is incorrect/)).toBeOnTheScreen();
    expect(await driver.listRecords('vehicle')).toHaveLength(1);
  });
});
