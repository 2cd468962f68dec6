import { useNavigation } from '@react-navigation/native';
import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { DateRange } from '../../domain/export/dateRange';
import { useAppDispatch } from '../../redux/hooks';
import { loadHistoryRanges } from '../../redux/thunks/exportRecords';
import { HistorySteps } from './HistorySteps';

type Plan =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; ranges: DateRange[] };

/** Before an account is deleted: finds the ranges that cover every record, then exports each. */
export function HistoryExport(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [plan, setPlan] = useState<Plan>({ status: 'loading' });
  const isLoading = plan.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    dispatch(loadHistoryRanges()).then(
      (ranges) => setPlan({ status: 'ready', ranges }),
      (error: unknown) => setPlan({ status: 'failed', error }),
    );
  }, [dispatch, isLoading]);

  if (plan.status === 'ready' && plan.ranges.length > 0)
    return <HistorySteps ranges={plan.ranges} />;

  return (
    <Screen title={t('exportRecords.history.title')} subtitle={t('exportRecords.history.subtitle')}>
      {isLoading && <Skeleton heights={[98, 68]} />}
      {plan.status === 'failed' && (
        <ErrorState
          title={t('exportRecords.history.failed')}
          error={plan.error}
          onRetry={() => setPlan({ status: 'loading' })}
        />
      )}
      {plan.status === 'ready' && (
        <EmptyState
          icon={ExportCurve}
          title={t('exportRecords.history.emptyTitle')}
          message={t('exportRecords.history.emptyMessage')}
          action={{ label: t('exportRecords.history.finish'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
