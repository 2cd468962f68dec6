import type { DatedRecordType } from '../../domain/records/recordTypes';
import type { Colors, Tone } from '../../theme/colors';

/** The colour of a type's calendar dot, filter chip and row icon. */
export const RECORD_TYPE_TONES: Record<DatedRecordType, Tone> = {
  inspection: 'success',
  roll_call: 'info',
  work_report: 'accent',
  accident: 'danger',
};

/** As a dot, the accent's text colour is too close to the accident's red. */
export function getDotColor(colors: Colors, type: DatedRecordType): string {
  const tone = RECORD_TYPE_TONES[type];
  return tone === 'accent' ? colors.accent : colors.tones[tone].text;
}
