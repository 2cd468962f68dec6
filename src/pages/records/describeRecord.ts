import type { TFunction } from 'i18next';
import type { Icon } from 'iconsax-react-nativejs';

import type { BadgeProps } from '../../components/Badge';
import type { RecordContent, StoredRecord } from '../../domain/records/recordTypes';
import type { Formatter } from '../../i18n/createFormatter';
import type { Tone } from '../../theme/colors';
import { describeDayRecord } from '../home/describeDayRecord';
import { RECORD_ICONS, ROLL_CALL_ICONS } from '../recordForm/recordAppearance';
import { RECORD_TYPE_TONES } from './recordTypeTones';

interface RecordSummary {
  caption: string | undefined;
  tone: Tone;
  badge?: BadgeProps;
}

export function getRecordTitle(t: TFunction, { type, data }: RecordContent): string {
  return type === 'roll_call'
    ? t(`rollCall.phases.${data.phase}`)
    : t(`common.recordTypes.${type}`);
}

export function getRecordIcon({ type, data }: RecordContent): Icon {
  return type === 'roll_call' ? ROLL_CALL_ICONS[data.phase] : RECORD_ICONS[type];
}

/** The caption, icon tone and status badge of a record's row. */
export function describeRecord(
  t: TFunction,
  formatter: Formatter,
  record: StoredRecord,
): RecordSummary {
  switch (record.type) {
    case 'inspection':
    case 'roll_call':
    case 'work_report': {
      const { status, caption, tone = 'neutral' } = describeDayRecord(t, formatter, record);
      const badge = { label: status, tone };
      if (tone !== 'success' || record.type === 'inspection') return { caption, tone, badge };
      return { caption, tone: RECORD_TYPE_TONES[record.type] };
    }
    case 'accident': {
      const { occurredAt, location, severity } = record.data;
      const tone = RECORD_TYPE_TONES.accident;
      return {
        caption: formatter.joinParts(formatter.formatTime(occurredAt), location),
        tone,
        badge: severity === 'serious' ? { label: t('records.serious'), tone } : undefined,
      };
    }
    case 'vehicle':
    case 'route_template':
      return { caption: record.data.name, tone: 'neutral' };
    case 'expiry_item':
      return { caption: formatter.formatDate(record.data.dueDate, 'withYear'), tone: 'neutral' };
    case 'reminder_rule':
      return { caption: record.data.time, tone: 'neutral' };
  }
}
