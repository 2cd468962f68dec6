import type { TFunction } from 'i18next';

import type { StatusCardProps } from '../../components/StatusCard';
import { listDefects } from '../../domain/inspection/findings';
import { getVerdict } from '../../domain/inspection/verdict';
import { formatDecimal } from '../../domain/numberInput';
import type {
  DatedRecordType,
  Inspection,
  RollCall,
  StoredRecord,
  WorkReport,
} from '../../domain/records/recordTypes';
import type { Formatter } from '../../i18n/createFormatter';
import { VERDICT_TONES } from '../recordForm/recordAppearance';

type Description = Pick<StatusCardProps, 'status' | 'caption' | 'tone'>;

function describeInspection(
  t: TFunction,
  formatter: Formatter,
  { items, createdAt }: Inspection,
): Description {
  const verdict = getVerdict(items);
  const defectCount = listDefects(items).length;
  return {
    status: t(`inspection.verdicts.${verdict}`),
    caption: formatter.joinParts(
      createdAt && formatter.formatTime(createdAt),
      defectCount === 0 ? t('home.allOk') : t('home.defects', { defectCount }),
    ),
    tone: VERDICT_TONES[verdict],
  };
}

function describeRollCall(
  t: TFunction,
  formatter: Formatter,
  { at, alcoholMgL, flagged }: RollCall,
): Description {
  const reading = alcoholMgL == null ? t('home.noDetector') : `${formatDecimal(alcoholMgL)} mg/L`;
  const caption = formatter.joinParts(formatter.formatTime(at), reading);
  if (!flagged) return { status: t('home.recorded'), caption, tone: 'success' };
  return { status: t('home.flagged'), caption, tone: alcoholMgL ? 'danger' : 'warning' };
}

/** The caption of a report that is missing or in progress. */
export function describeStartMeter(
  t: TFunction,
  formatter: Formatter,
  startMeter: WorkReport['startMeter'],
): string {
  return startMeter == null
    ? t('home.steps.report.hint')
    : t('home.fromMeter', { meter: formatter.formatDistance(startMeter) });
}

function describeReport(
  t: TFunction,
  formatter: Formatter,
  { startMeter, distanceKm, salesYen }: WorkReport,
): Description {
  if (distanceKm == null) {
    return {
      status: t('home.inProgress'),
      caption: describeStartMeter(t, formatter, startMeter),
      tone: 'accent',
    };
  }
  return {
    status: t('home.recorded'),
    caption: formatter.joinParts(
      formatter.formatDistance(distanceKm),
      formatter.formatYen(salesYen),
    ),
    tone: 'success',
  };
}

/** The status card text of a saved record. */
export function describeDayRecord(
  t: TFunction,
  formatter: Formatter,
  record: StoredRecord<Exclude<DatedRecordType, 'accident'>>,
): Description {
  switch (record.type) {
    case 'inspection':
      return describeInspection(t, formatter, record.data);
    case 'roll_call':
      return describeRollCall(t, formatter, record.data);
    case 'work_report':
      return describeReport(t, formatter, record.data);
  }
}
