import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createContentComparer,
  type ContentComparer,
} from '../../i18n/recordFields/createContentComparer';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectAllVehicles } from '../../redux/selectors/vehicles';

export function useContentComparer(): ContentComparer {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const vehicles = useAppSelector(selectAllVehicles);
  return useMemo(() => {
    function getVehicleName(vehicleId: string): string {
      const vehicle = vehicles.find(({ id }) => id === vehicleId)?.data;
      return formatter.joinParts(vehicle?.name, vehicle?.plate);
    }
    return createContentComparer(t, formatter, getVehicleName);
  }, [formatter, t, vehicles]);
}
