import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DAY_STEPS, findNextStep, isStepDone, type WorkDay } from '../../domain/workDay/workDay';
import { openDayStep } from '../../routes/openDayStep';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';
import { NextAction } from './NextAction';
import { VehicleSwitcher } from './VehicleSwitcher';

function NextStep({ day }: { day: WorkDay }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const step = findNextStep(day);

  if (!step) {
    return (
      <NextAction
        caption={t('home.complete.message')}
        prompt={t('home.complete.title')}
        tone="success"
      />
    );
  }
  if (day.inspection?.data.verdict === 'not_permitted' && !day.report) {
    const action = {
      label: t('home.repair.action'),
      onPress: () => openDayStep(navigation, day, 'inspection'),
    };
    return (
      <NextAction
        caption={t('home.nextStep')}
        prompt={t('home.repair.prompt')}
        tone="danger"
        action={action}
      />
    );
  }
  const action = {
    label: t(`home.steps.${step}.action`),
    onPress: () => openDayStep(navigation, day, step),
  };
  return (
    <NextAction
      caption={t('home.nextStep')}
      prompt={t(`home.steps.${step}.prompt`)}
      action={action}
    />
  );
}

export function HeroCard({ day }: { day: WorkDay }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const doneCount = DAY_STEPS.filter((step) => isStepDone(day, step)).length;

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.header}>
          <VehicleSwitcher />
          <AppText variant="caption" tone="neutral">
            {t('home.progress', { doneCount, stepCount: DAY_STEPS.length })}
          </AppText>
        </View>
        <View aria-hidden style={styles.progress}>
          {DAY_STEPS.map((step) => (
            <View key={step} style={[styles.step, isStepDone(day, step) && styles.doneStep]} />
          ))}
        </View>
      </View>
      <NextStep day={day} />
    </Card>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    card: { paddingTop: SPACING.smallGap },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.smallGap,
    },
    progress: { flexDirection: 'row', gap: 5, marginTop: 4 },
    step: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
    doneStep: { backgroundColor: colors.tones.success.text },
  }),
);
