import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useRecordId } from '../../hooks/useRecordId';
import { useToast } from '../../hooks/useToast';
import { TemplateFields, templateFormSchema } from './TemplateFields';

interface SaveTemplateSheetProps {
  routeText: string;
  onSaved: (templateId: string, routeText: string) => void;
  onClose: () => void;
}

export function SaveTemplateSheet({
  routeText,
  onSaved,
  onClose,
}: SaveTemplateSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const templateId = useRecordId(undefined);
  const { save } = useRecordEditor('route_template', templateId);
  const form = useForm({
    initialValues: { name: '', routeText },
    schema: templateFormSchema,
    onSubmit: async (template) => {
      await save({ ...template, useCount: 0 });
      onSaved(templateId, template.routeText);
      onClose();
      toast.showSuccess(t('routeTemplates.saved'));
    },
  });

  return (
    <FormSheet title={t('routeTemplates.add')} form={form} onClose={onClose}>
      <TemplateFields autoFocus />
    </FormSheet>
  );
}
