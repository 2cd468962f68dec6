import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';

export function FollowUpSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('accident.sections.followUp')}>
      <Card>
        <AppText variant="caption" tone="neutral">
          {t('accident.followUpHint')}
        </AppText>
        <TextField
          name="otherPartyNames"
          label={t('accident.otherPartyNames')}
          placeholder={t('accident.otherPartyPlaceholder')}
          multiline
        />
        <TextField name="cause" label={t('accident.cause')} multiline />
        <TextField name="preventionMeasures" label={t('accident.preventionMeasures')} multiline />
      </Card>
    </Section>
  );
}
