import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { toInstant } from '../../domain/dates';
import { hasWarning } from '../../domain/recordList/recordDays';
import { useFormatter } from '../../i18n/useFormatter';
import type { Candidate } from './listCandidates';

interface CandidateHeaderProps {
  candidate: Candidate;
  isCurrent: boolean;
}

/** The top of a version's column: its name, when it was saved, and what stands out about it. */
export function CandidateHeader({ candidate, isCurrent }: CandidateHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { letter, updatedAt, content } = candidate;
  return (
    <View accessible style={styles.header}>
      <AppText variant="heading">{t('history.conflict.version', { letter })}</AppText>
      <AppText variant="caption" tone="neutral">
        {t('history.conflict.savedAt', { time: formatDateTime(toInstant(updatedAt)) })}
      </AppText>
      <View style={styles.badges}>
        {isCurrent && <Badge label={t('history.conflict.inUse')} />}
        {!content && <Badge label={t('history.events.deleted')} tone="danger" />}
        {content && hasWarning(content) && (
          <Badge
            label={t(
              content.type === 'inspection' ? 'inspection.verdicts.not_permitted' : 'home.flagged',
            )}
            tone="danger"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
});
