import type { Icon } from 'iconsax-react-nativejs';
import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import TaskSquare from 'iconsax-react-nativejs/dist/esm/TaskSquare';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Columns } from '../../components/Columns';
import { IconTile } from '../../components/IconTile';
import { PressableScale } from '../../components/PressableScale';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';
import { RECORD_ICONS } from '../recordForm/recordAppearance';

interface ShortcutProps {
  label: string;
  icon: Icon;
  onPress: () => void;
}

function Shortcut({ label, icon, onPress }: ShortcutProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale label={label} onPress={onPress} style={styles.shortcut}>
      <IconTile icon={icon} />
      <AppText variant="label" align="center">
        {label}
      </AppText>
    </PressableScale>
  );
}

export function Shortcuts({ hasVehicle }: { hasVehicle: boolean }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  return (
    <Columns>
      <Shortcut
        label={t('home.shortcuts.accident')}
        icon={RECORD_ICONS.accident}
        onPress={() => (hasVehicle ? navigate('Accident', {}) : navigate('VehicleSetup'))}
      />
      <Shortcut
        label={t('home.shortcuts.export')}
        icon={ExportCurve}
        onPress={() => navigate('Export', {})}
      />
      <Shortcut
        label={t('home.shortcuts.recordCheck')}
        icon={TaskSquare}
        onPress={() => navigate('RecordCheck')}
      />
    </Columns>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    shortcut: {
      flexGrow: 1,
      alignItems: 'center',
      gap: SPACING.smallGap,
      paddingHorizontal: 3,
      paddingVertical: SPACING.gap,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
  }),
);
