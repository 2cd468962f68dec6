import Add from 'iconsax-react-nativejs/dist/esm/Add';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { sortSegments } from '../../domain/driving/segments';
import type { Segment, StoredRecord } from '../../domain/records/recordTypes';
import { MAX_SEGMENT_COUNT } from '../../domain/records/schemas/workReportSchema';
import { isReportFinished } from '../../domain/workDay/workDay';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../redux/hooks';
import { selectWorkDate } from '../../redux/selectors/workDay';
import type { ReportLocator } from '../../redux/thunks/segments';
import { NotificationPermissionBanner } from '../reminders/NotificationPermissionBanner';
import { AbandonedSegmentBanner } from '../timer/AbandonedSegmentBanner';
import { DoubleTapGuard } from '../timer/DoubleTapGuard';
import { getReportLocator } from '../timer/reportLocator';
import { SegmentRow } from '../timer/SegmentRow';
import { SegmentSheet } from '../timer/SegmentSheet';
import { SegmentTimeline } from '../timer/SegmentTimeline';
import { TimerButtons } from '../timer/TimerButtons';
import { TimerStatus } from '../timer/TimerStatus';
import { useTimerState } from '../timer/useTimerState';

/** `vehicleId` and `date` are the form's values, which apply until `record` exists. */
interface DrivingSectionProps extends ReportLocator {
  record: StoredRecord<'work_report'> | undefined;
}

/** Memoized, so that a keystroke in the form does not re-render the segments. */
export const DrivingSection = memo(function DrivingSection({
  record,
  ...formLocator
}: DrivingSectionProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { running, abandoned } = useTimerState(now);
  const [sheet, setSheet] = useState<{ segment: Segment | undefined } | null>(null);
  const locator = record ? getReportLocator(record) : formLocator;
  const { reportId } = locator;
  const isCurrentWorkDate = useAppSelector(
    (state) => selectWorkDate(state, locator.vehicleId, now) === locator.date,
  );
  const segments = sortSegments(record?.data.segments ?? []);
  const runningSegment = running?.report.id === reportId ? running.segment : undefined;
  const isOpenForDriving = isCurrentWorkDate && !isReportFinished(record);
  const hasTimerButtons =
    runningSegment !== undefined || (isOpenForDriving && !running && !abandoned);

  return (
    <Section title={t('workReport.sections.driving')}>
      {abandoned && (isOpenForDriving || abandoned.report.id === reportId) && (
        <AbandonedSegmentBanner abandoned={abandoned} />
      )}
      <Card>
        {runningSegment && <TimerStatus kind={runningSegment.kind} />}
        {segments.length > 0 ? (
          <SegmentTimeline segments={segments} now={runningSegment && now} />
        ) : (
          <AppText variant="caption" tone="neutral">
            {t('timer.noSegments')}
          </AppText>
        )}
        {hasTimerButtons && (
          <DoubleTapGuard runningKind={runningSegment?.kind}>
            <TimerButtons target={locator} runningKind={runningSegment?.kind} />
          </DoubleTapGuard>
        )}
        {runningSegment && <NotificationPermissionBanner purpose="driving" />}
      </Card>
      <ListGroup>
        {segments.map((segment, index) => (
          <SegmentRow
            key={index}
            segment={segment}
            workDate={locator.date}
            isRunning={segment === runningSegment}
            onPress={() => setSheet({ segment })}
          />
        ))}
        {segments.length < MAX_SEGMENT_COUNT && (
          <Button
            label={t('timer.sheet.add')}
            icon={Add}
            variant="text"
            size="small"
            style={styles.addButton}
            onPress={() => setSheet({ segment: undefined })}
          />
        )}
      </ListGroup>
      {sheet && (
        <SegmentSheet
          locator={locator}
          segment={sheet.segment}
          abandoned={abandoned?.segment === sheet.segment ? abandoned : undefined}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
});

const styles = StyleSheet.create({ addButton: { minHeight: 52 } });
