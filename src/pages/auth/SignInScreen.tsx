import { FormikProvider } from 'formik';
import LoginCurve from 'iconsax-react-nativejs/dist/esm/LoginCurve';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { object, string } from 'yup';

import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/form/PasswordField';
import { useForm } from '../../components/form/useForm';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useContentPadding } from '../../components/useContentPadding';
import { emailSchema } from '../../domain/validation/accountSchemas';
import { translateError } from '../../i18n/translateError';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSignOutReason } from '../../redux/selectors/session';
import { signIn } from '../../redux/thunks/session';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { createStyleHook } from '../../theme/createStyleHook';
import { SIZE, SPACING } from '../../theme/metrics';
import { EmailField } from './EmailField';

const signInSchema = object({ email: emailSchema, password: string().required() });

// Keeps the sign-in button visible below the focused field.
const KEYBOARD_OFFSET = SIZE.button + 2 * SPACING.screen;

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const padding = useContentPadding();
  const dispatch = useAppDispatch();
  const signOutReason = useAppSelector(selectSignOutReason);
  const form = useForm({
    initialValues: { email: route.params?.email ?? '', password: '' },
    schema: signInSchema,
    onSubmit: (credentials) => dispatch(signIn(credentials)),
  });

  return (
    <FormikProvider value={form.formik}>
      <ScreenFrame>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, padding]}
        >
          <View style={styles.brand}>
            <AppLogo size={84} />
            <AppText role="heading" variant="title" style={styles.appName}>
              {t('common.appName')}
            </AppText>
            <AppText tone="neutral" align="center">
              {t('auth.tagline')}
            </AppText>
          </View>
          {signOutReason && (
            <Banner
              tone="warning"
              title={translateError(t, { code: signOutReason })}
              message={signOutReason === 'unauthorized' ? t('auth.signedOut') : undefined}
            />
          )}
          <Card>
            <EmailField />
            <PasswordField
              name="password"
              label={t('auth.password')}
              autoComplete="current-password"
              returnKeyType="go"
              onSubmitEditing={() => void form.submit()}
            />
            {form.submitError && <Banner tone="danger" title={form.submitError} />}
            <Button
              label={t('auth.signIn')}
              icon={LoginCurve}
              isLoading={form.formik.isSubmitting}
              onPress={() => void form.submit()}
              style={styles.submit}
            />
            <Button
              label={t('auth.forgotPassword')}
              variant="text"
              size="small"
              onPress={() =>
                navigation.navigate('PasswordResetRequest', { email: form.formik.values.email })
              }
            />
          </Card>
          <Button
            label={t('auth.createAccount')}
            variant="secondary"
            onPress={() => navigation.navigate('SignUp')}
          />
        </KeyboardAwareScrollView>
      </ScreenFrame>
    </FormikProvider>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: SPACING.gap,
      paddingTop: SPACING.screen,
    },
    brand: { alignItems: 'center', gap: 4, marginBottom: SPACING.gap },
    appName: { marginTop: SPACING.gap, color: colors.textHeading },
    submit: { marginTop: 4 },
  }),
);
