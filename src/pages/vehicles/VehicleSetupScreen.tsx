import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { Section } from '../../components/Section';
import { vehicleSchema } from '../../domain/records/schemas/vehicleSchema';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useRecordId } from '../../hooks/useRecordId';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectUser } from '../../redux/selectors/session';
import { updateProfile } from '../../redux/thunks/session';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { ProfileFields } from '../account/ProfileFields';
import { profileFormSchema, toProfile } from '../account/profileForm';
import { VehicleFields } from './VehicleFields';

const setupSchema = vehicleSchema
  .pick(['plate', 'name', 'initialOdometer'])
  .concat(profileFormSchema);

export function VehicleSetupScreen({ navigation }: ScreenProps<'VehicleSetup'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const editor = useRecordEditor('vehicle', useRecordId(undefined));
  const form = useForm({
    initialValues: {
      displayName: user?.displayName ?? '',
      businessName: user?.businessName ?? '',
      plate: '',
      name: '',
      initialOdometer: '',
    },
    schema: setupSchema,
    onSubmit: async ({ plate, name, initialOdometer, ...names }) => {
      await dispatch(updateProfile(toProfile(names)));
      await editor.save({ plate, name, initialOdometer, isDefault: true });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('vehicles.setup.title')}
      subtitle={t('vehicles.setup.subtitle')}
      submitLabel={t('vehicles.setup.submit')}
      submitIcon={ArrowRight}
    >
      <Section title={t('vehicles.setup.driver')}>
        <ProfileFields />
      </Section>
      <Section title={t('vehicles.setup.vehicle')}>
        <VehicleFields />
      </Section>
    </FormScreen>
  );
}
