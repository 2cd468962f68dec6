import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/PasswordField';
import { useForm } from '../../components/form/useForm';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectUser } from '../../redux/selectors/session';
import { deleteAccount } from '../../redux/thunks/session';
import type { ScreenProps } from '../../routes/RootStackParamList';

const deletionSchema = object({ password: string().required() });

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);

  const form = useForm({
    initialValues: { password: '' },
    schema: deletionSchema,
    onSubmit: async ({ password }) => {
      const isConfirmed = await confirm({
        title: t('account.deletion.confirmTitle'),
        message: t('account.deletion.confirmMessage'),
        confirmLabel: t('account.deletion.confirm'),
        tone: 'danger',
      });
      if (!isConfirmed) return 'cancelled';
      await dispatch(deleteAccount(password));
      return toast.showSuccess(t('account.deletion.done'));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('account.deletion.title')}
      subtitle={user?.email}
      submitLabel={t('account.deletion.action')}
      submitIcon={Trash}
      submitVariant="danger"
      hasUnsavedChanges={false}
    >
      <Banner
        tone="danger"
        title={t('account.deletion.warningTitle')}
        message={t('account.deletion.warningMessage')}
      />
      <Card>
        <AppText variant="value">{t('account.deletion.retentionTitle')}</AppText>
        <AppText tone="neutral">{t('account.deletion.retention')}</AppText>
        <Button
          label={t('account.deletion.export')}
          icon={ExportCurve}
          onPress={() => navigation.navigate('Export', { isWholeHistory: true })}
        />
      </Card>
      <Card>
        <PasswordField
          name="password"
          label={t('auth.password')}
          hint={t('account.deletion.passwordHint')}
          autoComplete="current-password"
        />
      </Card>
    </FormScreen>
  );
}
