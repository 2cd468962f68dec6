import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../i18n/translateError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ title, error, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudCross}
      tone="danger"
      title={title}
      message={translateError(t, error)}
      action={{ label: t('common.retry'), onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
