import { shallowEqual } from 'react-redux';

import {
  countContinuousDriving,
  type DrivingCounters,
} from '../../domain/driving/continuousDriving';
import { getDrivingLog, type TimerState } from '../../domain/driving/timerState';
import { useAppSelector } from '../../redux/hooks';
import { selectDrivingActivity, selectTimerState } from '../../redux/selectors/driving';

export const TICK_INTERVAL_MS = 1000;

export function useTimerState(now: number): TimerState {
  return useAppSelector((state) => selectTimerState(state, now), shallowEqual);
}

export function useDrivingCounters(now: number): DrivingCounters {
  const activity = useAppSelector((state) => selectDrivingActivity(state, now));
  return countContinuousDriving(getDrivingLog(activity, now), now);
}
