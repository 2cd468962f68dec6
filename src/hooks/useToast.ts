import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { translateError } from '../i18n/translateError';
import { useServices } from './useServices';

const VISIBLE_MS = { success: 2000, error: 5000 };

interface ToastActions {
  showSuccess: (message: string) => void;
  showError: (error: unknown) => void;
}

/** Reports the result of an action with a toast, a haptic and a screen reader announcement. */
export function useToast(): ToastActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  return useMemo(() => {
    function showToast(type: 'success' | 'error', message: string): void {
      haptics.playResult(type);
      AccessibilityInfo.announceForAccessibility(message);
      Toast.show({ type, text1: message, visibilityTime: VISIBLE_MS[type] });
    }
    return {
      showSuccess: (message) => showToast('success', message),
      showError: (error) => showToast('error', translateError(t, error)),
    };
  }, [haptics, t]);
}
