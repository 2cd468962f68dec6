import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import { Suggestions } from './Suggestions';

const USUAL_INJURED_COUNTS = ['0', '1', '2'];

export function HarmSection({ isSerious }: { isSerious: boolean }): ReactElement {
  const { t } = useTranslation();
  const getCountLabel = (injuredCount: string): string =>
    t(`accident.injured.${injuredCount === '0' ? 'none' : 'some'}`, { injuredCount });
  return (
    <Section title={t('accident.sections.harm')}>
      <Card>
        <NumberField
          name="injuredCount"
          label={t('accident.injuredCount')}
          unit={t('accident.injuredUnit')}
          isOptional={!isSerious}
        />
        <Suggestions name="injuredCount" texts={USUAL_INJURED_COUNTS} getLabel={getCountLabel} />
        <TextField name="damage" label={t('accident.damage')} isOptional={!isSerious} multiline />
        <Suggestions
          name="damage"
          texts={Object.values(t('accident.suggestions.damage', { returnObjects: true }))}
        />
      </Card>
    </Section>
  );
}
