import { selectRecord } from '../selectors/records';
import type { AppThunk } from '../store';
import { saveRecord } from './records';

/** Does nothing if the template has been deleted. */
export function incrementTemplateUseCount(id: string): AppThunk {
  return async (dispatch, getState) => {
    const template = selectRecord(getState(), 'route_template', id);
    if (!template) return;
    await dispatch(
      saveRecord({ type: 'route_template', id, data: { useCount: template.data.useCount + 1 } }),
    );
  };
}
