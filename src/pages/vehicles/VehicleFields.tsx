import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';

export function VehicleFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField
        name="plate"
        label={t('vehicles.plate')}
        placeholder={t('vehicles.platePlaceholder')}
        autoCorrect={false}
      />
      <TextField
        name="name"
        label={t('vehicles.name')}
        placeholder={t('vehicles.namePlaceholder')}
      />
      <NumberField
        name="initialOdometer"
        label={t('vehicles.initialOdometer')}
        hint={t('vehicles.initialOdometerHint')}
        unit="km"
        isOptional
      />
    </Card>
  );
}
