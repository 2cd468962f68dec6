import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ScreenFrame } from './ScreenFrame';

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <EmptyState
        icon={Danger}
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), onPress: onRestart }}
      />
    </ScreenFrame>
  );
}

/** Catches a rendering error and offers to mount its children again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
