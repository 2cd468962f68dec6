import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/form/DateTimeField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import type { IsoDate } from '../../domain/dates';
import { Suggestions } from './Suggestions';

/** What every accident needs. Each field is prefilled or can be answered with one tap. */
export function EventCard({ defaultDate }: { defaultDate: IsoDate | undefined }): ReactElement {
  const { t } = useTranslation();
  const suggestions = t('accident.suggestions', { returnObjects: true });
  return (
    <Card>
      <DateTimeField name="occurredAt" label={t('accident.occurredAt')} defaultDate={defaultDate} />
      <TextField
        name="location"
        label={t('accident.location')}
        placeholder={t('accident.locationPlaceholder')}
      />
      <Suggestions name="location" texts={Object.values(suggestions.location)} />
      <TextField
        name="description"
        label={t('accident.description')}
        placeholder={t('accident.descriptionPlaceholder')}
        multiline
      />
      <Suggestions name="description" texts={Object.values(suggestions.description)} />
      <SegmentedField
        name="severity"
        label={t('accident.severity')}
        hint={t('accident.severityHint')}
        options={[
          { value: 'minor', label: t('accident.severities.minor') },
          { value: 'serious', label: t('accident.severities.serious'), tone: 'danger' },
        ]}
      />
    </Card>
  );
}
