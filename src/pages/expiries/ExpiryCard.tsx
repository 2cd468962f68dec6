import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { PressableScale } from '../../components/PressableScale';
import type { IsoDate } from '../../domain/dates';
import { getExpiryStatus } from '../../domain/expiries/expiryStatus';
import type { TrackedExpiry } from '../../domain/expiries/trackedExpiries';
import { useFormatter } from '../../i18n/useFormatter';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { getSyncBadge } from '../recordForm/recordAppearance';
import { EXPIRY_ICONS, EXPIRY_TONES, formatDaysLeft } from './expiryAppearance';

interface ExpiryCardProps {
  expiry: TrackedExpiry;
  today: IsoDate;
}

export function ExpiryCard({
  expiry: { record, vehicleName },
  today,
}: ExpiryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, joinParts } = useFormatter();
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const { kind, dueDate, note } = record.data;
  const status = getExpiryStatus(record.data, today);
  const tone = EXPIRY_TONES[status];
  const syncBadge = getSyncBadge(t, record);
  const title = t(`expiries.kinds.${kind}`);
  const statusText = t(`expiries.statuses.${status}`);
  const daysLeftText = formatDaysLeft(t, today, dueDate);
  const dueDateText = t('expiries.dueOn', { date: formatDate(dueDate, 'withYear') });
  const details = joinParts(vehicleName, note);

  return (
    <PressableScale
      label={[title, statusText, syncBadge?.label, daysLeftText, dueDateText, details]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('ExpiryForm', { expiryId: record.id })}
    >
      <Card style={styles.card}>
        <IconTile icon={EXPIRY_ICONS[kind]} tone={tone} />
        <View style={styles.body}>
          <View style={styles.line}>
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            <Badge label={statusText} tone={tone} />
            {syncBadge && <Badge {...syncBadge} />}
          </View>
          <AppText variant="heading" tone={status === 'ok' ? undefined : tone}>
            {daysLeftText}
          </AppText>
          <AppText variant="caption" tone="neutral" numberOfLines={3}>
            {joinParts(dueDateText, details)}
          </AppText>
        </View>
        <ArrowRight2 size={16} color={colors.textSecondary} />
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.smallGap,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
});
