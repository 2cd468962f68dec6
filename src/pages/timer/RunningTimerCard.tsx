import type { ReactElement, ReactNode } from 'react';

import { Card } from '../../components/Card';
import type { OpenSegment } from '../../domain/driving/timerState';
import { NotificationPermissionBanner } from '../reminders/NotificationPermissionBanner';
import { getReportLocator } from './reportLocator';
import { TimerButtons } from './TimerButtons';
import { TimerStatus } from './TimerStatus';

interface RunningTimerCardProps {
  running: OpenSegment;
  children?: ReactNode;
}

export function RunningTimerCard({
  running: { report, segment },
  children,
}: RunningTimerCardProps): ReactElement {
  return (
    <Card>
      <TimerStatus kind={segment.kind} />
      <TimerButtons isPrimary target={getReportLocator(report)} runningKind={segment.kind} />
      <NotificationPermissionBanner purpose="driving" />
      {children}
    </Card>
  );
}
