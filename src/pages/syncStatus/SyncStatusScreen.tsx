import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useToast } from '../../hooks/useToast';
import { translateError } from '../../i18n/translateError';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectRejectedRecords, selectSyncStatus } from '../../redux/selectors/sync';
import { syncNow } from '../../redux/thunks/sync';
import { RecordRow } from '../records/RecordRow';
import { ClockBanner } from './ClockBanner';
import { useSyncSummary } from './useSyncSummary';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const { icon, tone, title, lastSyncText } = useSyncSummary();
  const { isSyncing, errorCode } = useAppSelector(selectSyncStatus);
  const rejectedRecords = useAppSelector(selectRejectedRecords);

  return (
    <Screen
      title={t('syncStatus.title')}
      footer={
        <Button
          label={t('syncStatus.syncNow')}
          icon={Refresh2}
          isLoading={isSyncing}
          onPress={() => void dispatch(syncNow()).catch(toast.showError)}
        />
      }
    >
      <Card style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={64} />
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="label" tone="neutral" align="center">
          {lastSyncText}
        </AppText>
        <AppText tone="neutral" align="center">
          {t('syncStatus.explanation')}
        </AppText>
      </Card>
      {errorCode && <Banner tone="warning" title={translateError(t, { code: errorCode })} />}
      <ClockBanner />
      {rejectedRecords.length > 0 && (
        <Section title={t('syncStatus.needsCorrection')}>
          {rejectedRecords.map((record) => (
            <RecordRow key={`${record.type}/${record.id}`} record={record} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 8, paddingVertical: 24 },
});
