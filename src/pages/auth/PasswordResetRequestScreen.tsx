import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { emailSchema } from '../../domain/validation/accountSchemas';
import { useApi } from '../../hooks/useApi';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { EmailField } from './EmailField';

const requestSchema = object({ email: emailSchema });

export function PasswordResetRequestScreen({
  navigation,
  route,
}: ScreenProps<'PasswordResetRequest'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const api = useApi();
  const form = useForm({
    initialValues: route.params,
    schema: requestSchema,
    onSubmit: async ({ email }) => {
      await api.requestPasswordReset({ email, language });
      navigation.navigate('PasswordResetConfirm', { email });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('passwordReset.title')}
      submitLabel={t('passwordReset.send')}
      submitIcon={Send2}
      hasUnsavedChanges={false}
    >
      <Card>
        <AppText tone="neutral">{t('passwordReset.requestMessage')}</AppText>
        <EmailField />
      </Card>
    </FormScreen>
  );
}
