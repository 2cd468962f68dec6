import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useRecordId } from '../../hooks/useRecordId';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { DeleteButton } from '../recordForm/DeleteButton';
import { HistoryRow } from '../recordForm/HistoryRow';
import { RecordStatusBanner } from '../recordForm/RecordStatusBanner';
import { TemplateFields, templateFormSchema } from './TemplateFields';

export function RouteTemplateFormScreen({
  navigation,
  route,
}: ScreenProps<'RouteTemplateForm'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const isNew = route.params.templateId === undefined;
  const { record, save, remove } = useRecordEditor(
    'route_template',
    useRecordId(route.params.templateId),
  );
  const form = useForm({
    initialValues: { name: record?.data.name ?? '', routeText: record?.data.routeText ?? '' },
    schema: templateFormSchema,
    onSubmit: async (template) => {
      await save({ ...template, useCount: record?.data.useCount ?? 0 });
      toast.showSuccess(t('routeTemplates.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(isNew ? 'routeTemplates.add' : 'routeTemplates.edit')}
      submitLabel={t('routeTemplates.save')}
    >
      <RecordStatusBanner record={record} />
      <Card>
        <TemplateFields autoFocus={isNew} />
      </Card>
      {record && <HistoryRow record={record} />}
      {record && (
        <DeleteButton
          label={t('routeTemplates.delete.action')}
          title={t('routeTemplates.delete.title', { name: record.data.name })}
          message={t('routeTemplates.delete.message')}
          onDelete={remove}
          allowExit={form.allowExit}
        />
      )}
    </FormScreen>
  );
}
