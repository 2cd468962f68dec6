import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/PasswordField';
import { useForm } from '../../components/form/useForm';
import { emailSchema, passwordSchema } from '../../domain/validation/accountSchemas';
import { useAppDispatch } from '../../redux/hooks';
import { signUp } from '../../redux/thunks/session';
import { EmailField } from './EmailField';

const signUpSchema = object({ email: emailSchema, password: passwordSchema });

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signUpSchema,
    onSubmit: (credentials) => dispatch(signUp(credentials)),
  });

  return (
    <FormScreen
      form={form}
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      submitLabel={t('auth.signUp.submit')}
      submitIcon={ArrowRight}
    >
      <Card>
        <EmailField />
        <PasswordField
          name="password"
          label={t('auth.password')}
          hint={t('auth.passwordHint')}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={() => void form.submit()}
        />
      </Card>
    </FormScreen>
  );
}
