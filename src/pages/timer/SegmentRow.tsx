import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { getInstantDate, type Instant, type IsoDate } from '../../domain/dates';
import type { Segment } from '../../domain/records/recordTypes';
import { getSegmentDuration } from '../../domain/workReport/totals';
import { useFormatter } from '../../i18n/useFormatter';
import { SEGMENT_ICONS } from './segmentAppearance';

interface SegmentRowProps {
  segment: Segment;
  workDate: IsoDate;
  isRunning: boolean;
  onPress: () => void;
}

export function SegmentRow({
  segment,
  workDate,
  isRunning,
  onPress,
}: SegmentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatTime, joinParts } = useFormatter();
  const { kind, start, end, location } = segment;
  const formatBoundary = (instant: Instant): string =>
    getInstantDate(instant) === workDate ? formatTime(instant) : formatDateTime(instant);
  const openBadge = isRunning
    ? ({ label: t('timer.row.running'), tone: 'accent' } as const)
    : ({ label: t('timer.row.noEnd'), tone: 'warning' } as const);

  return (
    <ListRow
      icon={SEGMENT_ICONS[kind]}
      tone={kind === 'drive' ? 'accent' : 'success'}
      title={t('timer.row.range', {
        start: formatBoundary(start),
        end: end ? formatBoundary(end) : '',
      }).trim()}
      subtitle={joinParts(
        t(`timer.kinds.${kind}`),
        end && formatDuration(getSegmentDuration(segment)),
        location,
      )}
      badges={[end ? undefined : openBadge]}
      onPress={onPress}
    />
  );
}
