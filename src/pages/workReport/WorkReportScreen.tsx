import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../redux/hooks';
import { selectRecord } from '../../redux/selectors/records';
import { selectWorkDay } from '../../redux/selectors/workDay';
import type { RootState } from '../../redux/store';
import type { ReportLocator } from '../../redux/thunks/segments';
import type { RootStackParamList, ScreenProps } from '../../routes/RootStackParamList';
import { RECORD_ICONS } from '../recordForm/recordAppearance';
import { getReportLocator } from '../timer/reportLocator';
import { WorkReportForm } from './WorkReportForm';

/** A day that already has a report opens that one. Undefined if `reportId` names no record. */
function locateReport(
  state: RootState,
  params: RootStackParamList['WorkReport'],
  newId: string,
): ReportLocator | undefined {
  if ('reportId' in params) {
    const report = selectRecord(state, 'work_report', params.reportId);
    return report && getReportLocator(report);
  }
  const { vehicleId, date, report } = selectWorkDay(state, params.vehicleId, params.date);
  return { vehicleId, date, reportId: report?.id ?? newId };
}

export function WorkReportScreen({ navigation, route }: ScreenProps<'WorkReport'>): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const store = useAppStore();
  const [locator] = useState(() => locateReport(store.getState(), route.params, generateId()));

  if (locator) return <WorkReportForm locator={locator} />;
  return (
    <Screen title={t('common.recordTypes.work_report')}>
      <EmptyState
        icon={RECORD_ICONS.work_report}
        title={t('workReport.missing.title')}
        message={t('workReport.missing.message')}
        action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
