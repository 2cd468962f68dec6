import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import { Toggle } from '../../components/Toggle';
import { getInspectionId } from '../../domain/records/recordIds';
import { useAppSelector } from '../../redux/hooks';
import { selectRecord } from '../../redux/selectors/records';
import type { RollCallFormValues } from './rollCallForm';

export function DetailsSection(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<RollCallFormValues>();
  const verdict = useAppSelector(
    (state) =>
      selectRecord(state, 'inspection', getInspectionId(values.vehicleId, values.date))?.data
        .verdict,
  );

  return (
    <Section title={t('rollCall.sections.details')}>
      <Card>
        {values.phase === 'pre' ? (
          <Toggle
            label={t('rollCall.inspectionConfirmed')}
            description={
              verdict ? t(`inspection.verdicts.${verdict}`) : t('rollCall.inspectionMissing')
            }
            value={values.inspectionConfirmed === true}
            onChange={(isConfirmed) => void setFieldValue('inspectionConfirmed', isConfirmed)}
          />
        ) : (
          <TextField name="operationReport" label={t('rollCall.operationReport')} />
        )}
        {values.phase === 'post' && values.operationReport === '' && (
          <ChipGroup>
            <Chip
              label={t('rollCall.nothingToReport')}
              onPress={() => void setFieldValue('operationReport', t('rollCall.nothingToReport'))}
            />
          </ChipGroup>
        )}
        <TextField
          name="instructions"
          label={t('rollCall.instructions')}
          isOptional={values.phase === 'post'}
        />
        <TextField name="note" label={t('common.note')} isOptional multiline />
      </Card>
    </Section>
  );
}
