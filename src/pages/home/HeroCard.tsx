import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DAY_STEPS, isStepDone, type WorkDay } from '../../domain/workDay/workDay';
import { openDayStep } from '../../routes/openDayStep';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';
import { SEGMENT_ICONS } from '../timer/segmentAppearance';
import { useTimerActions, type TimerTarget } from '../timer/useTimerActions';
import type { HeroPrompt } from './heroPrompt';
import { NextAction } from './NextAction';
import { VehicleSwitcher } from './VehicleSwitcher';

/** The record that each reason not to drive leads to. */
const BLOCKING_STEPS = { repair: 'inspection', alcohol: 'preRollCall' } as const;

interface HeroCardProps {
  day: WorkDay;
  prompt: HeroPrompt;
  timerTarget: TimerTarget;
}

function NextStep({ day, prompt, timerTarget }: HeroCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const runTimerAction = useTimerActions(timerTarget);
  const caption = t('home.nextStep');

  switch (prompt) {
    case 'complete':
      return (
        <NextAction
          caption={t('home.complete.message')}
          prompt={t('home.complete.title')}
          tone="success"
        />
      );
    case 'drive': {
      const action = {
        label: t('timer.actions.startDrive'),
        icon: SEGMENT_ICONS.drive,
        onPress: () => runTimerAction('startDrive'),
      };
      return <NextAction caption={caption} prompt={t('home.drivePrompt')} action={action} />;
    }
    case 'repair':
    case 'alcohol': {
      const action = {
        label: t(`home.${prompt}.action`),
        onPress: () => openDayStep(navigation, day, BLOCKING_STEPS[prompt]),
      };
      return (
        <NextAction
          caption={caption}
          prompt={t(`home.${prompt}.prompt`)}
          tone="danger"
          action={action}
        />
      );
    }
    default: {
      const action = {
        label: t(`home.steps.${prompt}.action`),
        onPress: () => openDayStep(navigation, day, prompt),
      };
      return (
        <NextAction caption={caption} prompt={t(`home.steps.${prompt}.prompt`)} action={action} />
      );
    }
  }
}

export function HeroCard({ day, prompt, timerTarget }: HeroCardProps): ReactElement {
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
      <NextStep day={day} prompt={prompt} timerTarget={timerTarget} />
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
