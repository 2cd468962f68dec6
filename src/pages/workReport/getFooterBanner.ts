import type { TFunction } from 'i18next';

import type { BannerProps } from '../../components/Banner';
import type { ReportFormValues } from './reportForm';

/** The typed fields that the record check requires. Most are below the form's first screenful. */
const REQUIRED_FIELDS = [
  { name: 'routeText', labelKey: 'workReport.route.name' },
  { name: 'startLocation', labelKey: 'workReport.startLocation' },
  { name: 'endLocation', labelKey: 'workReport.endLocation' },
] as const;

/** What a driver should know before saving a report that has an end meter. */
export function getFooterBanner(
  t: TFunction,
  values: ReportFormValues,
  isTimerRunning: boolean,
): BannerProps | undefined {
  if (values.endMeter.trim() === '') return undefined;
  const timerNotice = isTimerRunning ? t('workReport.endsTimer') : undefined;
  const emptyLabels = REQUIRED_FIELDS.filter(({ name }) => values[name].trim() === '')
    .map(({ labelKey }) => t(labelKey))
    .join(t('recordCheck.fieldSeparator'));
  if (!emptyLabels) return timerNotice ? { tone: 'neutral', title: timerNotice } : undefined;
  return {
    tone: 'info',
    title: t('workReport.emptyRequiredFields'),
    message: [emptyLabels, timerNotice].filter(Boolean).join('\n'),
  };
}
