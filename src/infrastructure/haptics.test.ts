import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics');

it('plays the selection feedback', () => {
  haptics.playSelection();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it.each(['success', 'warning', 'error'])('plays the %s feedback', (result) => {
  haptics.playResult(result);

  expect(notificationAsync).toHaveBeenLastCalledWith(result);
});
