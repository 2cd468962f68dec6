import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { Section } from '../../components/Section';
import type { IsoDate } from '../../domain/dates';
import { useToday } from '../../hooks/useNow';
import { VehicleSelectField } from './VehicleSelectField';

interface WorkDateSectionProps {
  onDateChange?: (date: IsoDate) => void;
  onVehicleChange?: (vehicleId: string) => void;
}

/** The `date` and `vehicleId` fields of a daily record. */
export function WorkDateSection({
  onDateChange,
  onVehicleChange,
}: WorkDateSectionProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Section title={t('recordForm.workDateAndVehicle')}>
      <Card>
        <DateField
          name="date"
          label={t('recordForm.workDate')}
          maxDate={today}
          onChange={onDateChange}
        />
        <VehicleSelectField onChange={onVehicleChange} />
      </Card>
    </Section>
  );
}
