import { useAppSelector } from '../../redux/hooks';
import { selectAllVehicles } from '../../redux/selectors/vehicles';

/** The vehicle's name if the driver has several. With one vehicle it would only be noise. */
export function useVehicleName(vehicleId: string | null | undefined): string | undefined {
  const vehicles = useAppSelector(selectAllVehicles);
  return vehicles.length > 1 ? vehicles.find(({ id }) => id === vehicleId)?.data.name : undefined;
}
