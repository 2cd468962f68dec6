import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FieldFrame } from '../../components/form/FieldFrame';
import { NumberField } from '../../components/form/NumberField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { Stepper } from '../../components/Stepper';
import { Toggle } from '../../components/Toggle';
import { FATIGUE_LEVELS, HEALTH_LEVELS } from '../../domain/records/schemas/rollCallSchema';
import type { RollCallFormValues } from './rollCallForm';

const FATIGUE_OPTIONS = FATIGUE_LEVELS.map((level) => ({ value: level, label: String(level) }));
const TYPICAL_SLEEP_HOURS = 7;

export function ConditionCard(): ReactElement {
  const { t } = useTranslation();
  const { values, setValues, setFieldValue } = useFormikContext<RollCallFormValues>();
  const healthOptions = HEALTH_LEVELS.map((level) => ({
    value: level,
    label: t(`rollCall.healthLevels.${level}`),
  }));

  return (
    <>
      <Card>
        <Toggle
          label={t('rollCall.detectorUsed')}
          value={values.detectorUsed}
          onChange={(detectorUsed) => void setValues({ ...values, detectorUsed, alcoholMgL: '' })}
        />
        {values.detectorUsed ? (
          <NumberField name="alcoholMgL" kind="decimal" label={t('rollCall.alcohol')} unit="mg/L" />
        ) : (
          <Banner tone="warning" title={t('rollCall.detectorRequired')} />
        )}
      </Card>
      <Card>
        <SegmentedField name="health" label={t('rollCall.health')} options={healthOptions} />
        <SegmentedField name="fatigue" label={t('rollCall.fatigue')} options={FATIGUE_OPTIONS} />
        {values.phase === 'pre' && (
          <FieldFrame name="sleepHours" label={t('rollCall.sleepHours')} isOptional>
            <Stepper
              label={t('rollCall.sleepHours')}
              unit={t('rollCall.hours')}
              value={values.sleepHours}
              firstValue={TYPICAL_SLEEP_HOURS}
              step={0.5}
              max={24}
              onChange={(hours) => void setFieldValue('sleepHours', hours)}
            />
          </FieldFrame>
        )}
      </Card>
    </>
  );
}
