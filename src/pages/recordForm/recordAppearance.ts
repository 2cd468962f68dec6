import type { TFunction } from 'i18next';
import type { Icon } from 'iconsax-react-nativejs';
import Alarm from 'iconsax-react-nativejs/dist/esm/Alarm';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import Routing2 from 'iconsax-react-nativejs/dist/esm/Routing2';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Truck from 'iconsax-react-nativejs/dist/esm/Truck';
import UserTick from 'iconsax-react-nativejs/dist/esm/UserTick';

import type { BadgeProps } from '../../components/Badge';
import type { RecordType, RollCall, StoredRecord, Verdict } from '../../domain/records/recordTypes';
import type { DayStep } from '../../domain/workDay/workDay';
import type { Tone } from '../../theme/colors';

export const RECORD_ICONS: Record<RecordType, Icon> = {
  vehicle: Truck,
  inspection: ShieldTick,
  roll_call: UserTick,
  work_report: DocumentText,
  route_template: Routing2,
  accident: Danger,
  expiry_item: Calendar,
  reminder_rule: Alarm,
};

export const ROLL_CALL_ICONS: Record<RollCall['phase'], Icon> = { pre: UserTick, post: Moon };

export const DAY_STEP_ICONS: Record<DayStep, Icon> = {
  inspection: RECORD_ICONS.inspection,
  preRollCall: ROLL_CALL_ICONS.pre,
  report: RECORD_ICONS.work_report,
  postRollCall: ROLL_CALL_ICONS.post,
};

export const VERDICT_TONES: Record<Verdict, Tone> = {
  permitted: 'success',
  caution: 'warning',
  not_permitted: 'danger',
};

/** The badge of a record that the server does not have yet. */
export function getSyncBadge(
  t: TFunction,
  record: StoredRecord<RecordType> | undefined,
): BadgeProps | undefined {
  if (record?.rejection) return { label: t('common.needsCorrection'), tone: 'danger' };
  return record?.isPending ? { label: t('common.pendingSync'), tone: 'neutral' } : undefined;
}
