import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ConfirmOptions } from '../../components/ConfirmDialog';
import { useConfirm } from '../../components/ConfirmProvider';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../hooks/useToast';
import { useAppStore } from '../../redux/hooks';
import { selectPendingCount } from '../../redux/selectors/sync';
import { signOut } from '../../redux/thunks/session';
import { syncNow } from '../../redux/thunks/sync';
import { useTheme } from '../../theme/ThemeProvider';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const confirm = useConfirm();
  const toast = useToast();
  const store = useAppStore();
  const [isBusy, setIsBusy] = useState(false);

  function getConfirmation(pendingCount: number): ConfirmOptions {
    if (pendingCount === 0) {
      return {
        title: t('account.signOut.title'),
        message: t('account.signOut.message'),
        confirmLabel: t('account.signOut.action'),
      };
    }
    return {
      title: t('account.signOut.pendingTitle', { count: pendingCount }),
      message: t('account.signOut.pendingMessage'),
      confirmLabel: t('account.signOut.confirmPending'),
      tone: 'danger',
    };
  }

  async function syncAndSignOut(): Promise<void> {
    setIsBusy(true);
    // A failed sync leaves records pending, which the confirmation reports.
    await store.dispatch(syncNow()).catch(() => undefined);
    if (await confirm(getConfirmation(selectPendingCount(store.getState())))) {
      await store.dispatch(signOut()).catch(toast.showError);
    }
    setIsBusy(false);
  }

  return (
    <ListRow
      icon={LogoutCurve}
      tone="neutral"
      title={t('account.signOut.action')}
      accessory={
        isBusy && (
          <ActivityIndicator aria-label={t('account.signOut.syncing')} color={colors.accent} />
        )
      }
      onPress={isBusy ? undefined : () => void syncAndSignOut()}
    />
  );
}
