import type { IsoDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectRecord } from '../../redux/selectors/records';

/** The date and the vehicle's name, for the header of a record form. */
export function useRecordSubtitle({
  date,
  vehicleId,
}: {
  date: IsoDate;
  vehicleId: string;
}): string {
  const { formatDate, joinParts } = useFormatter();
  const vehicle = useAppSelector((state) => selectRecord(state, 'vehicle', vehicleId));
  return joinParts(formatDate(date), vehicle?.data.name);
}
