import type { Icon } from 'iconsax-react-nativejs';
import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { Tone } from '../../theme/colors';

interface NextActionProps {
  caption: string;
  prompt: string;
  tone?: Tone;
  action?: { label: string; icon?: Icon; onPress: () => void };
}

/** The hero card's prompt and its one button. */
export function NextAction({ caption, prompt, tone, action }: NextActionProps): ReactElement {
  return (
    <>
      <View>
        <AppText variant="caption" tone="neutral">
          {caption}
        </AppText>
        <AppText variant="heading" tone={tone}>
          {prompt}
        </AppText>
      </View>
      {action && <Button icon={ArrowRight} {...action} />}
    </>
  );
}
