import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../store';
import { selectRecordsOfType } from './records';

/** Most used first. */
export const selectRouteTemplates = createSelector(
  [(state: RootState) => selectRecordsOfType(state, 'route_template')],
  (templates) =>
    [...templates].sort(
      (first, second) =>
        second.data.useCount - first.data.useCount ||
        first.data.name.localeCompare(second.data.name),
    ),
);
