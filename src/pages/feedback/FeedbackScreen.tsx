import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { array, object, string } from 'yup';

import type { Feedback } from '../../api/apiTypes';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { formatInteger } from '../../domain/numberInput';
import { requiredChoice, requiredText } from '../../domain/validation/fieldSchemas';
import { useApi } from '../../hooks/useApi';
import { useRecordId } from '../../hooks/useRecordId';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../redux/hooks';
import { discardPhoto, uploadPhotoNow } from '../../redux/thunks/photos';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { PhotoField } from '../photos/PhotoField';

const FEEDBACK_TYPES = ['bug', 'request'] as const;
const MAX_TEXT_LENGTH = 2000;

const feedbackSchema = object({
  type: requiredChoice(FEEDBACK_TYPES),
  text: requiredText(MAX_TEXT_LENGTH),
  screenshotUrls: array(string().required()).required(),
});

const INITIAL_VALUES = { type: 'bug' as Feedback['type'], text: '', screenshotUrls: [] };

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const api = useApi();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const id = useRecordId(undefined);
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);

  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: feedbackSchema,
    onSubmit: async ({ type, text, screenshotUrls: [screenshotUrl] }) => {
      if (screenshotUrl) await dispatch(uploadPhotoNow(screenshotUrl));
      await api.sendFeedback({ id, type, text, screenshotUrl, appVersion });
      if (screenshotUrl) await dispatch(discardPhoto(screenshotUrl));
      toast.showSuccess(t('feedback.sent'));
      navigation.goBack();
    },
  });
  const { type, text } = form.formik.values;
  const textLength = [...text].length;

  return (
    <FormScreen
      form={form}
      title={t('feedback.title')}
      submitLabel={t('feedback.send')}
      submitIcon={Send2}
      isBusy={isAddingPhoto}
    >
      <Card>
        <SegmentedField
          name="type"
          label={t('feedback.type')}
          options={FEEDBACK_TYPES.map((value) => ({ value, label: t(`feedback.types.${value}`) }))}
        />
        <TextField
          name="text"
          label={t('feedback.text')}
          placeholder={t(`feedback.placeholders.${type}`)}
          multiline
          style={styles.text}
        />
        <AppText
          variant="caption"
          align="right"
          tone={textLength > MAX_TEXT_LENGTH ? 'danger' : 'neutral'}
        >
          {`${formatInteger(textLength)} / ${formatInteger(MAX_TEXT_LENGTH)}`}
        </AppText>
      </Card>
      <Card>
        <PhotoField
          name="screenshotUrls"
          label={t('feedback.screenshot')}
          maxCount={1}
          sources={['library']}
          onPickerToggle={setIsAddingPhoto}
        />
      </Card>
      <AppText variant="caption" tone="neutral" align="center">
        {t('feedback.appVersion', { version: appVersion })}
      </AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 150, maxHeight: 220 } });
