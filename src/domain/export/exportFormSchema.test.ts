import { getFullSelection } from './ExportContent';
import { createExportFormSchema } from './exportFormSchema';

const schema = createExportFormSchema(['first', 'second']);
const VALUES = { ...getFullSelection({ from: '2024-04-01', to: '2027-03-31' }), format: 'pdf' };

it.each([
  ['exactly three years', {}],
  ['a single day', { from: '2027-03-31' }],
  ['one of two vehicles', { excludedVehicleIds: ['first'] }],
])('accepts %s', (_name, overrides) => {
  expect(schema.isValidSync({ ...VALUES, ...overrides })).toBe(true);
});

it.each([
  ['reversedRange', { from: '2027-04-01' }],
  ['rangeTooLong', { from: '2024-03-31' }],
  ['noTypes', { types: [] }],
  ['noVehicles', { excludedVehicleIds: ['first', 'second'] }],
])('rejects with %s', (messageName, overrides) => {
  expect(() => schema.validateSync({ ...VALUES, ...overrides })).toThrow(
    `exportRecords.validation.${messageName}`,
  );
});
