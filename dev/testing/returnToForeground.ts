import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Reports the `active` state to each listener that is still subscribed to Jest's AppState mock. */
export function returnToForeground(): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => {
    for (const [index, [type, listener]] of calls.entries()) {
      const isSubscribed = results[index]?.value.remove.mock.calls.length === 0;
      if (type === 'change' && isSubscribed) listener('active');
    }
    await jest.advanceTimersByTimeAsync(0);
  });
}
