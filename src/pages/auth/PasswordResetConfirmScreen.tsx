import PasswordCheck from 'iconsax-react-nativejs/dist/esm/PasswordCheck';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/PasswordField';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { passwordSchema } from '../../domain/validation/accountSchemas';
import { useApi } from '../../hooks/useApi';
import { useToast } from '../../hooks/useToast';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppDispatch } from '../../redux/hooks';
import { signIn } from '../../redux/thunks/session';
import type { ScreenProps } from '../../routes/RootStackParamList';

const confirmationSchema = object({
  code: string()
    .transform((text: string) => text.normalize('NFKC').replace(/[\s\-ー]/g, ''))
    .matches(/^\d{8}$/, 'passwordReset.codeFormat')
    .defined(),
  password: passwordSchema,
});

export function PasswordResetConfirmScreen({
  navigation,
  route,
}: ScreenProps<'PasswordResetConfirm'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const { language } = useFormatter();
  const api = useApi();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const [isResending, setIsResending] = useState(false);

  const form = useForm({
    initialValues: { code: '', password: '' },
    schema: confirmationSchema,
    onSubmit: async ({ code, password }) => {
      await api.confirmPasswordReset({ email, code, password });
      toast.showSuccess(t('passwordReset.done'));
      // The code is spent, so a failed sign-in continues on the sign-in screen.
      await dispatch(signIn({ email, password })).catch(() =>
        navigation.reset({ routes: [{ name: 'SignIn', params: { email } }] }),
      );
    },
  });

  function resendCode(): void {
    setIsResending(true);
    api
      .requestPasswordReset({ email, language })
      .then(() => toast.showSuccess(t('passwordReset.resent')), toast.showError)
      .finally(() => setIsResending(false));
  }

  return (
    <FormScreen
      form={form}
      title={t('passwordReset.title')}
      submitLabel={t('passwordReset.submit')}
    >
      <Banner
        tone="accent"
        icon={Sms}
        title={t('passwordReset.sent')}
        message={t('passwordReset.sentMessage', { email })}
      />
      <Card>
        <TextField
          name="code"
          label={t('passwordReset.code')}
          icon={PasswordCheck}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <PasswordField
          name="password"
          label={t('passwordReset.newPassword')}
          hint={t('auth.passwordHint')}
          autoComplete="new-password"
        />
      </Card>
      <Button
        label={t('passwordReset.resend')}
        variant="text"
        isLoading={isResending}
        onPress={resendCode}
      />
    </FormScreen>
  );
}
