import type { RootState } from '../store';

export function selectLocalValue<Value>(state: RootState, name: string): Value | undefined {
  return state.localValues[name] as Value | undefined;
}
