import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACING } from '../theme/metrics';
import { FormFooter } from './form/FormFooter';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useContentPadding } from './useContentPadding';

interface ScreenProps extends ScreenHeaderProps {
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** A header over scrolling content. A screen with text input uses `FormScreen`. */
export function Screen({
  footer,
  refreshControl,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const padding = useContentPadding();
  return (
    <ScreenFrame>
      <ScreenHeader {...headerProps} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
        refreshControl={refreshControl}
      >
        {children}
      </ScrollView>
      {footer ? <FormFooter>{footer}</FormFooter> : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.gap } });
