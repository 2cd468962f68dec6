import { getDefaultVehicle } from './defaultVehicle';

function buildMarkedVehicle(id, isDefault, updatedAt) {
  return { id, updatedAt, data: { isDefault } };
}

it('takes the latest mark when two phones each marked a vehicle', () => {
  const vehicles = [buildMarkedVehicle('a', true, 1), buildMarkedVehicle('b', true, 2)];
  expect(getDefaultVehicle(vehicles).id).toBe('b');
});

it('takes the first vehicle when none is marked', () => {
  const vehicles = [buildMarkedVehicle('a', false, 1), buildMarkedVehicle('b', false, 2)];
  expect(getDefaultVehicle(vehicles).id).toBe('a');
});
