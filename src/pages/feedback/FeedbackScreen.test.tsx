import { screen } from '@testing-library/react-native';

import { getButton } from '../../../dev/testing/getButton';
import { renderApp } from '../../../dev/testing/renderApp';

async function typeFeedback(text) {
  const app = await renderApp();
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  await app.user.press(getButton('Send feedback'));
  await app.user.paste(screen.getByLabelText('Details'), text);
  return app;
}

it('counts characters, not UTF-16 units', async () => {
  await typeFeedback('𠮷田🚚');

  expect(screen.getByText('3 / 2,000')).toBeOnTheScreen();
});

it('rejects more than 2,000 characters', async () => {
  const { user, api } = await typeFeedback('あ'.repeat(2001));

  await user.press(getButton('Send'));

  expect(screen.getByText('Use 2,000 characters or fewer')).toBeOnTheScreen();
  expect(api.feedback).toEqual([]);
});

it('keeps the text after a failure', async () => {
  const { user, api } = await typeFeedback('The timer stopped');
  api.setFailure('network');

  await user.press(getButton('Send'));

  expect(screen.getByText(/Could not reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('The timer stopped');
});
