import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectUser } from '../../redux/selectors/session';
import { updateProfile } from '../../redux/thunks/session';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { ProfileFields } from './ProfileFields';
import { profileFormSchema, toProfile } from './profileForm';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const form = useForm({
    initialValues: { displayName: user?.displayName ?? '', businessName: user?.businessName ?? '' },
    schema: profileFormSchema,
    onSubmit: async (names) => {
      await dispatch(updateProfile(toProfile(names)));
      toast.showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('account.profile')}
      subtitle={user?.email}
      submitLabel={t('common.save')}
    >
      <ProfileFields />
    </FormScreen>
  );
}
