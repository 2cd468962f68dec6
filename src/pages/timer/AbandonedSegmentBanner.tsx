import TimerPause from 'iconsax-react-nativejs/dist/esm/TimerPause';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { OpenSegment } from '../../domain/driving/timerState';
import { useFormatter } from '../../i18n/useFormatter';
import { getReportLocator } from './reportLocator';
import { SegmentSheet } from './SegmentSheet';

export function AbandonedSegmentSheet({
  abandoned,
  onClose,
}: {
  abandoned: OpenSegment;
  onClose: () => void;
}): ReactElement {
  return (
    <SegmentSheet
      locator={getReportLocator(abandoned.report)}
      segment={abandoned.segment}
      abandoned={abandoned}
      onClose={onClose}
    />
  );
}

/** Asks for the end time of a segment that was left running. */
export function AbandonedSegmentBanner({ abandoned }: { abandoned: OpenSegment }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { kind, start } = abandoned.segment;

  return (
    <>
      <Banner
        tone="warning"
        icon={TimerPause}
        title={t('timer.abandoned.title')}
        message={t(`timer.abandoned.messages.${kind}`, { start: formatDateTime(start) })}
        action={{ label: t('timer.abandoned.action'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <AbandonedSegmentSheet abandoned={abandoned} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
