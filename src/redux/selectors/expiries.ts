import { createSelector } from '@reduxjs/toolkit';

import { listTrackedExpiries } from '../../domain/expiries/trackedExpiries';
import type { RootState } from '../store';
import { selectRecordsOfType } from './records';
import { selectAllVehicles } from './vehicles';

export const selectTrackedExpiries = createSelector(
  [(state: RootState) => selectRecordsOfType(state, 'expiry_item'), selectAllVehicles],
  listTrackedExpiries,
);
