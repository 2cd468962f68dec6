import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Segment } from '../../domain/records/recordTypes';
import { SPACING } from '../../theme/metrics';

const LOCK_DURATION_MS = 500;

interface DoubleTapGuardProps {
  runningKind: Segment['kind'] | undefined;
  children: ReactNode;
}

/**
 * Ignores touches briefly after the timer changes state. The opposite action then appears under
 * the driver's thumb, so the second half of a double tap would undo the first.
 */
export function DoubleTapGuard({ runningKind, children }: DoubleTapGuardProps): ReactElement {
  const [settledKind, setSettledKind] = useState(runningKind);

  useEffect(() => {
    if (runningKind === settledKind) return undefined;
    const timeout = setTimeout(() => setSettledKind(runningKind), LOCK_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [runningKind, settledKind]);

  return (
    <View style={[styles.content, runningKind !== settledKind && styles.locked]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap },
  locked: { pointerEvents: 'none' },
});
