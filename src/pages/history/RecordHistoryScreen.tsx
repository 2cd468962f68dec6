import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { RecordStatusBanner } from '../recordForm/RecordStatusBanner';
import { useContentComparer } from './useContentComparer';
import { useRecordName } from './useRecordName';
import { useVersions } from './useVersions';
import { VersionCard } from './VersionCard';
import { VersionsPlaceholder } from './VersionsPlaceholder';

export function RecordHistoryScreen({ route }: ScreenProps<'RecordHistory'>): ReactElement {
  const { type, id } = route.params;
  const { t } = useTranslation();
  const compareContent = useContentComparer();
  const result = useVersions(type, id);
  const { record, latestContent, versions } = result;

  return (
    <Screen title={t('history.title')} subtitle={useRecordName(type, latestContent)}>
      <RecordStatusBanner record={record} />
      {!versions && <VersionsPlaceholder result={result} errorTitle={t('history.loadFailed')} />}
      {versions?.length === 0 && (
        <EmptyState
          icon={Clock}
          tone="neutral"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      )}
      {versions?.map((version, index) => (
        <VersionCard
          key={version.mutationId}
          version={version}
          previous={versions[index + 1]}
          isCurrent={index === 0}
          compareContent={compareContent}
        />
      ))}
    </Screen>
  );
}
