import type { TFunction } from 'i18next';

import type { BannerProps } from '../../components/Banner';
import type { RequiredField } from '../../domain/recordCheck/requiredFields';
import type { ReportFormValues } from './reportForm';

const REQUIRED_TEXT_FIELDS = [
  'routeText',
  'startLocation',
  'endLocation',
] as const satisfies RequiredField[];

/** What a driver should know before saving a report that has an end meter. */
export function getFooterBanner(
  t: TFunction,
  values: ReportFormValues,
  isTimerRunning: boolean,
): BannerProps | undefined {
  if (values.endMeter.trim() === '') return undefined;
  const timerNotice = isTimerRunning ? t('workReport.endsTimer') : undefined;
  // These fields are below the first screenful, and the record check flags a report without them.
  const emptyLabels = REQUIRED_TEXT_FIELDS.filter((field) => values[field].trim() === '').map(
    (field) => t(`exportRecords.fields.${field}`),
  );
  if (emptyLabels.length === 0) {
    return timerNotice ? { tone: 'neutral', title: timerNotice } : undefined;
  }
  return {
    tone: 'info',
    title: t('workReport.emptyRequiredFields', {
      fields: emptyLabels.join(t('recordCheck.fieldSeparator')),
    }),
    message: timerNotice,
  };
}
