import { act, screen } from '@testing-library/react-native';

import { buildCompleteDay } from '../../../dev/sampleData/completeDay';
import {
  buildAccident,
  buildInspection,
  buildInspectionItems,
  buildRollCall,
  buildVehicle,
  SECOND_VEHICLE_ID,
  TEST_DATE,
  type SampleRecord,
} from '../../../dev/sampleData/recordBuilders';
import { getButton } from '../../../dev/testing/getButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { combineDateAndTime } from '../../domain/dates';

const ROW_NAME = /^(Inspection|Pre roll call|Post roll call|Work report|Accident), /;
const SECOND_VEHICLE = buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Hijet' });

async function openRecords(records: SampleRecord[] = []) {
  const app = await renderApp({ records: [buildVehicle(), ...records] });
  await app.user.press(screen.getByRole('tab', { name: 'Records' }));
  return app;
}

async function openCalendar(records: SampleRecord[] = []) {
  const app = await openRecords(records);
  await app.user.press(screen.getByRole('radio', { name: 'Calendar' }));
  return app;
}

function listRowNames() {
  return screen
    .queryAllByRole('button', { name: ROW_NAME })
    .map((row) => row.props.accessibilityLabel ?? row.props['aria-label']);
}

describe('the list', () => {
  it('offers to add a record when there is none', async () => {
    const { user } = await openRecords();

    await user.press(getButton('Add'));

    expect(screen.getByRole('heading', { name: 'Add a record' })).toBeOnTheScreen();
  });

  it('marks a not-permitted inspection and a flagged roll call', async () => {
    const items = buildInspectionItems({ code: 'brake_pedal', result: 'ng' });

    await openRecords([buildInspection({ items }), buildRollCall({ fatigue: 5 })]);

    expect(listRowNames()).toEqual([
      expect.stringMatching(/Not permitted$/),
      expect.stringMatching(/Flagged$/),
    ]);
  });

  it('marks a record as pending until it has synced', async () => {
    const { user, setOnline } = await openRecords([buildInspection()]);
    await setOnline(false);
    await user.press(getButton(ROW_NAME));
    await user.press(getButton('Save inspection'));
    expect(listRowNames()).toEqual([expect.stringMatching(/Pending sync$/)]);

    await setOnline(true);

    expect(listRowNames()).toEqual([expect.stringMatching(/Permitted$/)]);
  });

  it('filters by type', async () => {
    const { user } = await openRecords([buildInspection(), buildAccident()]);

    await user.press(screen.getByRole('radio', { name: 'Accident' }));

    expect(listRowNames()).toEqual([expect.stringMatching(/^Accident/)]);
  });

  it('filters by a deleted vehicle', async () => {
    const soldVehicle = buildVehicle({
      ...SECOND_VEHICLE.data,
      id: SECOND_VEHICLE_ID,
      deletedAt: '2027-03-01T00:00:00Z',
    });
    const { user } = await openRecords([
      soldVehicle,
      buildInspection(),
      buildRollCall({ vehicleId: SECOND_VEHICLE_ID }),
    ]);

    await user.press(screen.getByRole('radio', { name: 'Hijet (deleted)' }));

    expect(listRowNames()).toEqual([expect.stringMatching(/^Pre roll call.*Hijet/)]);
  });
});

describe('the calendar', () => {
  it('names the types and warnings of a day', async () => {
    await openCalendar([
      buildInspection({ date: '2027-03-08' }),
      buildRollCall({ date: '2027-03-08', health: 'poor' }),
    ]);

    expect(
      screen.getByRole('radio', {
        name: 'Mon, 8 March, Inspection, Roll call, Flagged or not permitted',
      }),
    ).toBeOnTheScreen();
  });

  it('lists only the records of the selected day', async () => {
    const { user } = await openCalendar([buildInspection(), buildRollCall({ date: '2027-03-08' })]);

    await user.press(screen.getByRole('radio', { name: /^Mon, 8 March/ }));

    expect(listRowNames()).toEqual([expect.stringMatching(/^Pre roll call/)]);
  });

  it('counts the records of the visible month', async () => {
    const { user } = await openCalendar([
      buildInspection(),
      ...Object.values(buildCompleteDay('2027-02-10')),
    ]);

    await user.press(getButton('Previous month'));

    expect(screen.getByText('February 2027 · 4 records')).toBeOnTheScreen();
  });
});

describe('adding a record', () => {
  async function saveInspection({ user }: Awaited<ReturnType<typeof renderApp>>) {
    await user.press(getButton('Inspection'));
    await user.press(getButton('All OK'));
    await user.press(getButton('Save inspection'));
  }

  it('uses the day that is selected in the calendar', async () => {
    const app = await openCalendar();
    await app.user.press(screen.getByRole('radio', { name: 'Mon, 8 March' }));
    await app.user.press(getButton('Add a record for this day'));

    await saveInspection(app);

    expect(await app.driver.listRecords('inspection')).toMatchObject([
      { data: { date: '2027-03-08' } },
    ]);
  });

  it('uses the date that is picked in the sheet', async () => {
    const app = await openRecords();
    await app.user.press(getButton('Add a record'));
    await app.user.press(getButton(/^Date, /));
    await act(() =>
      app.services.DatePicker.getOpenPicker().onConfirm(combineDateAndTime('2026-12-24', '12:00')),
    );

    await saveInspection(app);

    expect(await app.driver.listRecords('inspection')).toMatchObject([
      { data: { date: '2026-12-24' } },
    ]);
  });

  it('uses the vehicle of the filter', async () => {
    const app = await openRecords([SECOND_VEHICLE]);
    await app.user.press(screen.getByRole('radio', { name: 'Hijet' }));
    await app.user.press(getButton('Add a record'));

    await saveInspection(app);

    expect(await app.driver.listRecords('inspection')).toMatchObject([
      { data: { vehicleId: SECOND_VEHICLE_ID, date: TEST_DATE } },
    ]);
  });
});
