import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner, type BannerProps } from '../Banner';

/** A form's live feedback. Above an open keyboard, only the title of a warning stays. */
export function FooterBanner(banner: BannerProps): ReactElement | null {
  const { tone, title } = banner;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  useEffect(() => {
    // Android reads the banner as a live region, which iOS does not have.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (!isKeyboardVisible) return <Banner {...banner} />;
  return tone === 'danger' || tone === 'warning' ? <Banner tone={tone} title={title} /> : null;
}
