import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/form/TextField';
import { routeTemplateSchema } from '../../domain/records/schemas/routeTemplateSchema';

export const templateFormSchema = routeTemplateSchema.pick(['name', 'routeText']);

export function TemplateFields({ autoFocus }: { autoFocus: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="name"
        label={t('routeTemplates.name')}
        placeholder={t('routeTemplates.namePlaceholder')}
        autoFocus={autoFocus}
      />
      <TextField
        name="routeText"
        label={t('routeTemplates.route')}
        placeholder={t('routeTemplates.routePlaceholder')}
        multiline
      />
    </>
  );
}
