import type { DatedRecordType } from '../../domain/records/recordTypes';
import type { Tone } from '../../theme/colors';

/** The colour of a type's calendar dot, filter chip and row icon. */
export const RECORD_TYPE_TONES: Record<DatedRecordType, Tone> = {
  inspection: 'success',
  roll_call: 'info',
  work_report: 'accent',
  accident: 'danger',
};
