import { addDays } from '../dates';
import { getExpiryStatus, getWarningStartDate, proposeNextDueDate } from './expiryStatus';

const TODAY = '2027-03-15';

describe('getExpiryStatus', () => {
  it.each([
    [61, 'ok'],
    [60, 'warning'],
    [31, 'warning'],
    [0, 'warning'],
    [-1, 'expired'],
  ])('gives a vehicle inspection due in %i days the status %s', (daysLeft, expected) => {
    const dueDate = addDays(TODAY, daysLeft);
    expect(getExpiryStatus({ kind: 'vehicle_inspection', dueDate }, TODAY)).toBe(expected);
  });

  describe.each(['insurance', 'license', 'safety_training', 'aptitude_test'] as const)(
    'for %s',
    (kind) => {
      it.each([
        [60, 'ok'],
        [31, 'ok'],
        [30, 'warning'],
        [0, 'warning'],
        [-1, 'expired'],
      ])('gives an item due in %i days the status %s', (daysLeft, expected) => {
        expect(getExpiryStatus({ kind, dueDate: addDays(TODAY, daysLeft) }, TODAY)).toBe(expected);
      });
    },
  );
});

describe('getWarningStartDate', () => {
  it('counts 29 February in a leap year', () => {
    expect(getWarningStartDate({ kind: 'insurance', dueDate: '2028-03-15' })).toBe('2028-02-14');
  });
});

describe('proposeNextDueDate', () => {
  it.each([
    ['vehicle_inspection', '2029-04-19'],
    ['insurance', '2028-04-19'],
    ['license', '2030-04-19'],
    ['safety_training', '2029-04-19'],
    ['aptitude_test', '2030-04-19'],
  ] as const)('adds the usual term of %s to the due date', (kind, expected) => {
    expect(proposeNextDueDate({ kind, dueDate: '2027-04-19' }, TODAY)).toBe(expected);
  });

  it('counts from today when the next term has passed too', () => {
    expect(proposeNextDueDate({ kind: 'insurance', dueDate: '2025-06-01' }, TODAY)).toBe(
      '2028-03-15',
    );
  });
});
