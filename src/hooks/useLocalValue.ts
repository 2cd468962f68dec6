import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectLocalValue } from '../redux/selectors/localValues';
import { setLocalValue } from '../redux/thunks/localValues';

/** A JSON value that is kept for the current user, on this phone only. Undefined removes it. */
export function useLocalValue<Value>(
  name: string,
): [Value | undefined, (value: Value | undefined) => Promise<void>] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectLocalValue<Value>(state, name));
  const setValue = useCallback(
    (nextValue: Value | undefined) => dispatch(setLocalValue(name, nextValue)),
    [dispatch, name],
  );
  return [value, setValue];
}
