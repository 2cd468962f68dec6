import type { TFunction } from 'i18next';
import type { Icon } from 'iconsax-react-nativejs';
import Car from 'iconsax-react-nativejs/dist/esm/Car';
import ClipboardTick from 'iconsax-react-nativejs/dist/esm/ClipboardTick';
import Personalcard from 'iconsax-react-nativejs/dist/esm/Personalcard';
import Security from 'iconsax-react-nativejs/dist/esm/Security';
import Teacher from 'iconsax-react-nativejs/dist/esm/Teacher';

import { countDaysBetween, type IsoDate } from '../../domain/dates';
import type { ExpiryKind, ExpiryStatus } from '../../domain/expiries/expiryStatus';
import type { Tone } from '../../theme/colors';

export const EXPIRY_ICONS: Record<ExpiryKind, Icon> = {
  vehicle_inspection: Car,
  insurance: Security,
  license: Personalcard,
  safety_training: Teacher,
  aptitude_test: ClipboardTick,
};

export const EXPIRY_TONES: Record<ExpiryStatus, Tone> = {
  ok: 'success',
  warning: 'warning',
  expired: 'danger',
};

export function formatDaysLeft(t: TFunction, today: IsoDate, dueDate: IsoDate): string {
  const daysLeft = countDaysBetween(today, dueDate);
  if (daysLeft === 0) return t('expiries.dueToday');
  return t(daysLeft > 0 ? 'expiries.daysLeft' : 'expiries.daysOverdue', {
    count: Math.abs(daysLeft),
  });
}
