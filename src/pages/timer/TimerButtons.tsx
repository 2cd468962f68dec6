import StopCircle from 'iconsax-react-nativejs/dist/esm/StopCircle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import type { Segment } from '../../domain/records/recordTypes';
import { SPACING } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { SEGMENT_ICONS } from './segmentAppearance';
import { useIsNarrowScreen } from './useIsNarrowScreen';
import { useTimerActions, type TimerAction, type TimerTarget } from './useTimerActions';

const ACTION_ICONS = {
  startDrive: SEGMENT_ICONS.drive,
  startRest: SEGMENT_ICONS.rest,
  stop: StopCircle,
};

const ACTIONS = {
  idle: ['startDrive', 'startRest'],
  drive: ['startRest', 'stop'],
  rest: ['startDrive', 'stop'],
} as const satisfies Record<string, [TimerAction, TimerAction]>;

interface TimerButtonsProps {
  target: TimerTarget;
  runningKind: Segment['kind'] | undefined;
  /** Only one button on a screen is primary. */
  isPrimary?: boolean;
}

export function TimerButtons({
  target,
  runningKind,
  isPrimary = false,
}: TimerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useTimerActions(target);
  const isCompact = useIsCompactLayout();
  const hasIcons = !useIsNarrowScreen();
  const [mainAction, otherAction] = ACTIONS[runningKind ?? 'idle'];

  return (
    <View style={[styles.buttons, !isCompact && styles.row]}>
      <Button
        label={t(`timer.actions.${mainAction}`)}
        icon={hasIcons ? ACTION_ICONS[mainAction] : undefined}
        variant={isPrimary ? 'primary' : 'secondary'}
        style={styles.mainButton}
        onPress={() => runAction(mainAction)}
      />
      <Button
        label={t(`timer.actions.${otherAction}`)}
        icon={hasIcons ? ACTION_ICONS[otherAction] : undefined}
        variant={isPrimary ? 'secondary' : 'neutral'}
        onPress={() => runAction(otherAction)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.smallGap },
  row: { flexDirection: 'row' },
  mainButton: { flexGrow: 1, flexShrink: 1 },
});
