import { act, screen } from '@testing-library/react-native';

import {
  buildExpiryItem,
  buildInstant,
  buildVehicle,
  SECOND_VEHICLE_ID,
  TEST_DATE,
  TEST_VEHICLE_ID,
  type SampleRecord,
} from '../../../dev/sampleData/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { addDays, combineDateAndTime } from '../../domain/dates';

async function openExpiries(...records: SampleRecord[]) {
  const vehicles = records.some(({ type }) => type === 'vehicle') ? [] : [buildVehicle()];
  const app = await renderApp({ records: [...vehicles, ...records] });
  await app.press('Settings', 'tab');
  await app.press('Expiries');
  return app;
}

describe('list', () => {
  it('offers the five kinds while it is empty', async () => {
    await openExpiries();

    expect(screen.getAllByRole('button', { name: /Warns \d+ days ahead/ })).toHaveLength(5);
  });

  it('sorts by due date and names the days left', async () => {
    await openExpiries(
      ...[2, -1, 0, 1].map((daysLeft) =>
        buildExpiryItem({ dueDate: addDays(TEST_DATE, daysLeft) }),
      ),
    );

    expect(screen.getAllByText(/left$|overdue$|today$/).map(({ props }) => props.children)).toEqual(
      ['1 day overdue', 'Due today', '1 day left', '2 days left'],
    );
  });
});

describe('form', () => {
  it.each([
    ['Insurance', TEST_VEHICLE_ID],
    ['Driving licence', null],
  ])('saves %s with the vehicle id %s', async (kind, vehicleId) => {
    const { press, services, driver } = await openExpiries();
    await press(new RegExp(`^${kind}`));
    await press('Due date, Not set');
    await act(() =>
      services.DatePicker.getOpenPicker().onConfirm(combineDateAndTime('2028-01-31', '00:00')),
    );

    await press('Save expiry');

    expect(await driver.listRecords('expiry_item')).toMatchObject([
      { data: { vehicleId, dueDate: '2028-01-31' } },
    ]);
  });

  it('blocks saving without a due date', async () => {
    const { press, driver } = await openExpiries();
    await press('Add an expiry');

    await press('Save expiry');

    expect(screen.getByText('This is required')).toBeOnTheScreen();
    expect(await driver.listRecords('expiry_item')).toEqual([]);
  });

  it('moves the due date by one term when the item is renewed', async () => {
    const { press, driver } = await openExpiries(buildExpiryItem({ dueDate: '2027-04-19' }));
    await press(/^Vehicle inspection, Warning/);

    await press('Renewed');
    await press('Save expiry');

    expect(await driver.listRecords('expiry_item')).toMatchObject([
      { data: { dueDate: '2029-04-19' } },
    ]);
  });

  it('renews the licence while there is no vehicle', async () => {
    const { press, driver } = await openExpiries(
      buildVehicle({ deletedAt: buildInstant(TEST_DATE, '07:00') }),
      buildExpiryItem({ kind: 'license', dueDate: '2027-04-01' }),
    );
    await press(/^Driving licence, Warning/);

    await press('Renewed');
    await press('Save expiry');

    expect(await driver.listRecords('expiry_item')).toMatchObject([
      { data: { dueDate: '2030-04-01' } },
    ]);
  });

  it('deletes an item together with its notifications', async () => {
    const { press, driver, services } = await openExpiries(buildExpiryItem());
    await press(/^Vehicle inspection, OK/);
    await press('Delete this expiry');

    await press('Delete');

    expect(await driver.listRecords('expiry_item')).toEqual([]);
    expect(services.notifications.listScheduled()).toEqual([]);
  });
});

describe('Home', () => {
  it('shows only the items inside their warning window', async () => {
    const dueDate = addDays(TEST_DATE, 31);
    await renderApp({
      records: [
        buildVehicle(),
        buildExpiryItem({ dueDate }),
        buildExpiryItem({ kind: 'insurance', dueDate }),
      ],
    });

    expect(
      screen.getByRole('button', { name: /^Vehicle inspection.*31 days left$/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Insurance')).not.toBeOnTheScreen();
  });

  it('stops warning about a sold vehicle and keeps the licence', async () => {
    await renderApp({
      records: [
        buildVehicle(),
        buildVehicle({ id: SECOND_VEHICLE_ID, deletedAt: buildInstant(TEST_DATE, '07:00') }),
        buildExpiryItem({ vehicleId: SECOND_VEHICLE_ID, dueDate: TEST_DATE }),
        buildExpiryItem({ kind: 'license', dueDate: TEST_DATE }),
      ],
    });

    expect(screen.queryByText('Vehicle inspection')).not.toBeOnTheScreen();
    expect(screen.getByText('Driving licence')).toBeOnTheScreen();
  });
});
