import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { translateError } from '../../i18n/translateError';
import { useListNoticesQuery } from '../../redux/noticesApi';
import { NoticeList } from './NoticeList';

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    data: notices,
    error,
    isFetching,
    refetch,
  } = useListNoticesQuery(undefined, { refetchOnMountOrArgChange: true });
  const hasFailed = error !== undefined && !isFetching;
  const hasNotices = notices !== undefined && notices.length > 0;

  function renderContent(): ReactElement {
    if (hasFailed && !hasNotices) {
      return <ErrorState title={t('notices.loadFailed')} error={error} onRetry={refetch} />;
    }
    return notices ? <NoticeList notices={notices} /> : <Skeleton heights={[96, 96, 96]} />;
  }

  return (
    <Screen title={t('notices.title')}>
      {hasFailed && hasNotices && (
        <Banner
          tone="warning"
          title={translateError(t, error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {renderContent()}
    </Screen>
  );
}
