import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { useFormatter } from '../../i18n/useFormatter';
import type { CheckedDay } from '../../redux/selectors/recordCheck';
import { useVehicleName } from '../records/useVehicleName';
import { OmissionRow } from './OmissionRow';

export function DayOmissions({ day, omissions }: CheckedDay): ReactElement {
  const { formatDate, joinParts } = useFormatter();
  const vehicleName = useVehicleName(day.vehicleId);
  return (
    <Section title={joinParts(formatDate(day.date), vehicleName)}>
      <ListGroup>
        {omissions.map((omission) => (
          <OmissionRow
            key={'step' in omission ? omission.step : omission.record.id}
            day={day}
            omission={omission}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
