import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../redux/hooks';
import { selectConflicts } from '../../redux/selectors/sync';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { listCandidates } from './listCandidates';
import { useContentComparer } from './useContentComparer';
import { useKeepVersion } from './useKeepVersion';
import { useRecordName } from './useRecordName';
import { useVersions } from './useVersions';
import { VersionComparison } from './VersionComparison';
import { VersionsPlaceholder } from './VersionsPlaceholder';

export function RecordConflictScreen({
  navigation,
  route,
}: ScreenProps<'RecordConflict'>): ReactElement {
  const { type, id } = route.params;
  const { t } = useTranslation();
  const compareContent = useContentComparer();
  const result = useVersions(type, id);
  const hasConflict = useAppSelector(selectConflicts).some(
    (conflict) => conflict.type === type && conflict.id === id,
  );
  const [otherMutationId, setOtherMutationId] = useState<string>();

  const versions = result.versions ?? [];
  const candidates = listCandidates(versions, compareContent);
  const keepVersion = useKeepVersion({ type, id, versions, candidates });
  const [current, ...others] = candidates;
  const other = others.find(({ mutationId }) => mutationId === otherMutationId) ?? others[0];
  const header = {
    title: t('history.conflict.title'),
    subtitle: useRecordName(type, result.latestContent),
  };

  if (hasConflict && !result.versions) {
    return (
      <Screen {...header}>
        <VersionsPlaceholder result={result} errorTitle={t('history.conflict.loadFailed')} />
      </Screen>
    );
  }

  if (!hasConflict || !current || !other) {
    const isIdentical = hasConflict && current !== undefined;
    const messageKey = isIdentical ? 'history.conflict.identical' : 'history.conflict.settled';
    const action = isIdentical
      ? { label: t('history.conflict.identical.action'), onPress: () => keepVersion(current) }
      : { label: t('common.close'), onPress: () => navigation.goBack() };
    return (
      <Screen {...header}>
        <EmptyState
          icon={TickCircle}
          tone="success"
          title={t(`${messageKey}.title`)}
          message={t(`${messageKey}.message`)}
          action={action}
        />
      </Screen>
    );
  }

  const keepButtons = (
    <View style={styles.buttons}>
      {[current, other].map((candidate) => (
        <Button
          key={candidate.mutationId}
          label={
            candidate.content
              ? t('history.conflict.keep', { letter: candidate.letter })
              : t('history.conflict.keepDeletion')
          }
          onPress={() => keepVersion(candidate)}
          style={styles.button}
        />
      ))}
    </View>
  );

  return (
    <Screen {...header} footer={keepButtons}>
      <AppText tone="neutral">{t('history.conflict.explanation')}</AppText>
      {others.length > 1 && (
        <Section title={t('history.conflict.otherVersions')}>
          <ChipGroup>
            {others.map(({ mutationId, letter }) => (
              <Chip
                key={mutationId}
                role="radio"
                parent="screen"
                label={t('history.conflict.version', { letter })}
                isSelected={mutationId === other.mutationId}
                onPress={() => setOtherMutationId(mutationId)}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
      <VersionComparison
        current={current}
        other={other}
        comparison={compareContent(current.content, other.content)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});
