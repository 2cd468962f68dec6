import fc from 'fast-check';

import {
  buildExpiryItem,
  buildReminderRule,
  buildVehicle,
  TEST_DATE,
  TEST_NOW,
  TEST_VEHICLE_ID,
} from '../../../dev/sampleData/recordBuilders';
import { addDays, combineDateAndTime, HOUR_MS } from '../dates';
import { listTrackedExpiries } from '../expiries/trackedExpiries';
import type { ExpiryItem, ReminderRule } from '../records/recordTypes';
import { EXPIRY_KINDS } from '../records/schemas/expiryItemSchema';
import { planNotifications } from './planNotifications';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const RUNNING_DRIVE = { warningAt: TEST_NOW + 3.5 * HOUR_MS, alertAt: TEST_NOW + 4 * HOUR_MS };

function toStoredRecord<Sample>(sample: Sample, updatedAt = 0) {
  return {
    ...sample,
    updatedAt,
    mutationId: '',
    syncedMutationId: null,
    isPending: false,
    hasConflict: false,
    rejection: null,
  };
}

function createPlan({
  drivingDeadlines = null as typeof RUNNING_DRIVE | null,
  expiries = [] as Partial<ExpiryItem>[],
  rules = [] as Partial<ReminderRule>[],
  vehicle = buildVehicle(),
  now = TEST_NOW,
}) {
  const expiryRecords = expiries.map((data, index) =>
    toStoredRecord(buildExpiryItem({ id: `item-${index}`, ...data })),
  );
  return planNotifications(
    {
      drivingDeadlines,
      expiries: listTrackedExpiries(expiryRecords, [toStoredRecord(vehicle)]),
      rules: rules.map((data, index) =>
        toStoredRecord(buildReminderRule({ id: `rule-${index}`, ...data }), index),
      ),
    },
    now,
  );
}

function buildDailyRules(ruleCount: number) {
  return Array.from({ length: ruleCount }, (_, index) => ({
    weekdays: EVERY_DAY,
    time: `${10 + index}:00`,
  }));
}

describe('driving', () => {
  it('plans the alert and the warning of a running drive', () => {
    expect(createPlan({ drivingDeadlines: RUNNING_DRIVE }).notifications).toMatchObject([
      { stage: 'alert', epochMs: RUNNING_DRIVE.alertAt },
      { stage: 'warning', epochMs: RUNNING_DRIVE.warningAt },
    ]);
  });

  it('lists the warning as elapsed once its time has come', () => {
    const warningId = createPlan({ drivingDeadlines: RUNNING_DRIVE }).notifications[1]?.id;
    expect(
      createPlan({ drivingDeadlines: RUNNING_DRIVE, now: RUNNING_DRIVE.warningAt }),
    ).toMatchObject({ notifications: [{ stage: 'alert' }], elapsedIds: [warningId] });
  });
});

describe('expiries', () => {
  it.each([
    ['vehicle_inspection', '2027-05-02'],
    ['license', '2027-06-01'],
  ] as const)('notifies of %s at 09:00 on %s and on the due date', (kind, warningDate) => {
    expect(createPlan({ expiries: [{ kind, dueDate: '2027-07-01' }] }).notifications).toMatchObject(
      [
        { stage: 'warning', epochMs: combineDateAndTime(warningDate, '09:00') },
        { stage: 'due', epochMs: combineDateAndTime('2027-07-01', '09:00') },
      ],
    );
  });

  it('plans only the due date of an item that is already inside its warning window', () => {
    expect(
      createPlan({ expiries: [{ dueDate: addDays(TEST_DATE, 10) }] }).notifications,
    ).toMatchObject([{ stage: 'due' }]);
  });

  it('drops the inspection of a deleted vehicle and keeps the licence', () => {
    const { notifications } = createPlan({
      vehicle: buildVehicle({ deletedAt: '2027-03-01T10:00:00+09:00' }),
      expiries: [{ kind: 'vehicle_inspection' }, { kind: 'license', vehicleId: TEST_VEHICLE_ID }],
    });
    const licence = { expiry: { record: { data: { kind: 'license' } } } };
    expect(notifications).toMatchObject([licence, licence]);
  });
});

describe('reminders', () => {
  it('plans one notification for each weekday of a rule', () => {
    expect(
      createPlan({ rules: [{ weekdays: [0, 1, 3], time: '18:00' }] }).notifications,
    ).toMatchObject([0, 1, 3].map((weekday) => ({ weekday, time: '18:00' })));
  });

  it('plans nothing for a rule that is switched off', () => {
    expect(createPlan({ rules: [{ enabled: false }] })).toMatchObject({
      notifications: [],
      unscheduledRuleIds: [],
    });
  });

  it('notifies once where two rules overlap', () => {
    expect(
      createPlan({ rules: [{ weekdays: [1, 2] }, { weekdays: [2, 3] }] }).notifications,
    ).toMatchObject([{ weekday: 1 }, { weekday: 2 }, { weekday: 3 }]);
  });
});

describe('the limit of 64', () => {
  const crowdedSources = {
    rules: buildDailyRules(10),
    expiries: EXPIRY_KINDS.map((kind) => ({ kind })),
  };

  it('keeps the 430 alerts and the expiries ahead of 10 daily rules', () => {
    const { notifications } = createPlan({ ...crowdedSources, drivingDeadlines: RUNNING_DRIVE });
    expect(notifications.map(({ kind }) => kind)).toEqual([
      ...Array(2).fill('driving'),
      ...Array(10).fill('expiry'),
      ...Array(49).fill('reminder'),
    ]);
  });

  it('names the newest rules as unscheduled', () => {
    expect(createPlan(crowdedSources).unscheduledRuleIds).toEqual(['rule-7', 'rule-8', 'rule-9']);
  });

  it('fits a smaller rule after one that did not fit', () => {
    expect(
      createPlan({ rules: [...buildDailyRules(9), { weekdays: [1], time: '07:00' }] })
        .unscheduledRuleIds,
    ).toEqual(['rule-8']);
  });

  const arbitrarySources = fc.record({
    expiries: fc.array(
      fc.record({
        dueDate: fc.integer({ min: -90, max: 900 }).map((dayCount) => addDays(TEST_DATE, dayCount)),
      }),
      { maxLength: 40, size: 'max' },
    ),
    rules: fc.array(
      fc.record({
        weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
        time: fc.integer({ min: 10, max: 23 }).map((hour) => `${hour}:00`),
      }),
      { maxLength: 20, size: 'max' },
    ),
  });

  it('never plans more than 64', () => {
    fc.assert(
      fc.property(arbitrarySources, (sources) => {
        expect(
          createPlan({ ...sources, drivingDeadlines: RUNNING_DRIVE }).notifications.length,
        ).toBeLessThanOrEqual(64);
      }),
      { seed: 64, numRuns: 50 },
    );
  });

  it('displaces nothing when a drive starts', () => {
    fc.assert(
      fc.property(arbitrarySources, (sources) => {
        const { notifications } = createPlan({ ...sources, drivingDeadlines: RUNNING_DRIVE });
        expect(notifications.slice(2)).toEqual(createPlan(sources).notifications);
      }),
      { seed: 430, numRuns: 50 },
    );
  });
});
