import { screen } from '@testing-library/react-native';

import { getButton } from '../../dev/testing/getButton';
import { renderApp } from '../../dev/testing/renderApp';

it('returns to Home after a screen throws while rendering', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { user, services } = await renderApp();
  Object.defineProperty(services, 'appVersion', {
    get() {
      throw new Error('appVersion is unavailable');
    },
  });
  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  await user.press(getButton('Back to Home'));

  expect(getButton('Start inspection')).toBeOnTheScreen();
});
