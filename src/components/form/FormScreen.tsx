import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import type { Icon } from 'iconsax-react-nativejs';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../../theme/metrics';
import { Banner, type BannerProps } from '../Banner';
import { Button } from '../Button';
import { ScreenFrame } from '../ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from '../ScreenHeader';
import { FooterBanner } from './FooterBanner';
import { FormFooter } from './FormFooter';
import { InvalidFieldsContext } from './InvalidFieldsContext';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import type { Form } from './useForm';
import { useScrollToFirstError } from './useScrollToFirstError';

interface FormScreenProps<Values> extends ScreenHeaderProps {
  form: Form<Values>;
  submitLabel: string;
  submitIcon?: Icon;
  submitVariant?: 'primary' | 'danger';
  /** Blocks submitting while a field is still receiving its value. */
  isBusy?: boolean;
  /** Live feedback above the submit button. A submit error takes its position. */
  footerBanner?: BannerProps;
  /** Whether leaving asks first. Defaults to whether a value has changed. */
  hasUnsavedChanges?: boolean;
  /** Called when the driver confirms leaving without saving. */
  onDiscard?: () => void;
  children: ReactNode;
}

/** A form with a fixed submit button. It scrolls to errors and asks before discarding input. */
export function FormScreen<Values>({
  form,
  submitLabel,
  submitIcon = TickCircle,
  submitVariant = 'primary',
  isBusy = false,
  footerBanner,
  hasUnsavedChanges = form.formik.dirty,
  onDiscard,
  children,
  ...headerProps
}: FormScreenProps<Values>): ReactElement {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollRef, contentRef, invalidFields } = useScrollToFirstError(form.blockedSubmitCount);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (form.isExitAllowed()) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (!isConfirmed) return;
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });

  return (
    <FormikProvider value={form.formik}>
      <ScreenFrame>
        <ScreenHeader {...headerProps} />
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + SPACING.screen}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
          </View>
        </KeyboardAwareScrollView>
        <FormFooter onHeightChange={setFooterHeight}>
          {form.submitError && <Banner tone="danger" title={form.submitError} />}
          {!form.submitError && footerBanner && <FooterBanner {...footerBanner} />}
          <Button
            label={submitLabel}
            icon={submitIcon}
            variant={submitVariant}
            isLoading={isBusy || form.formik.isSubmitting}
            onPress={() => void form.submit()}
          />
        </FormFooter>
      </ScreenFrame>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
});
