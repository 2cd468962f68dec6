import { act, screen } from '@testing-library/react-native';

import {
  buildAccident,
  buildInstant,
  buildVehicle,
  SECOND_VEHICLE_ID,
  TEST_DATE,
  TEST_VEHICLE_ID,
} from '../../../dev/sampleData/recordBuilders';
import { openAccidentForm } from '../../../dev/testing/openAccidentForm';
import { renderApp } from '../../../dev/testing/renderApp';
import { combineDateAndTime } from '../../domain/dates';

describe('a new accident', () => {
  it('saves without any typing', async () => {
    const { saveMinorAccident, driver } = await openAccidentForm();

    await saveMinorAccident();

    expect(await driver.listRecords('accident')).toMatchObject([
      {
        data: {
          vehicleId: TEST_VEHICLE_ID,
          occurredAt: buildInstant(TEST_DATE, '08:00'),
          location: 'Car park',
          description: 'Hit an object',
          severity: 'minor',
          retainUntil: '2030-03-15',
        },
      },
    ]);
  });

  it('takes the vehicle that was chosen on the Records tab', async () => {
    const { user, t } = await renderApp({
      records: [
        buildVehicle(),
        buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Hijet' }),
        buildAccident(),
      ],
    });
    await user.press(screen.getByRole('tab', { name: 'Records' }));
    await user.press(screen.getByRole('radio', { name: 'Hijet' }));
    await user.press(screen.getByRole('button', { name: t('records.add.title') }));

    await user.press(screen.getByRole('button', { name: 'Accident' }));

    expect(screen.getByRole('button', { name: /^Vehicle, Hijet/ })).toBeOnTheScreen();
  });

  it('hides the suggestions of a field that holds typed text', async () => {
    const { user } = await openAccidentForm();

    await user.paste(screen.getByLabelText('Location'), '港区芝浦');

    expect(screen.queryByRole('radio', { name: 'Car park' })).not.toBeOnTheScreen();
  });

  it('requires the injured count and the damage when it is serious', async () => {
    const { choose, press, driver } = await openAccidentForm();
    await choose('Street', 'Hit from behind', 'Serious');

    await press('Save accident');

    expect(screen.getAllByText('This is required for a serious accident')).toHaveLength(2);
    expect(await driver.listRecords('accident')).toEqual([]);
  });

  it('shows the reporting deadline as soon as it is serious', async () => {
    const { choose } = await openAccidentForm();

    await choose('Serious');

    expect(screen.getByText('Report by 14 Apr 2027')).toBeOnTheScreen();
  });

  it('refuses a time in the future', async () => {
    const { press, saveMinorAccident, services, driver } = await openAccidentForm();
    await press('Date and time: Time, 8:00');
    await act(() =>
      services.DatePicker.getOpenPicker().onConfirm(combineDateAndTime(TEST_DATE, '20:00')),
    );

    await saveMinorAccident();

    expect(screen.getByText('This is in the future')).toBeOnTheScreen();
    expect(await driver.listRecords('accident')).toEqual([]);
  });

  it('keeps the input when the phone cannot store it', async () => {
    const { saveMinorAccident, services, t, driver } = await openAccidentForm();
    services.storage.shouldFailWrites = true;

    await saveMinorAccident();

    expect(screen.getByText(t('errors.storage'))).toBeOnTheScreen();
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Car park');
    expect(await driver.listRecords('accident')).toEqual([]);
  });
});

describe('a serious accident', () => {
  const records = [
    buildVehicle(),
    buildAccident({
      occurredAt: buildInstant('2027-03-08', '23:50'),
      severity: 'serious',
      injuredCount: 1,
      damage: 'Bumper',
    }),
  ];

  async function enterReportDate(date: string) {
    const app = await renderApp({ records });
    await app.user.press(screen.getByRole('button', { name: /^Accident report/ }));
    await app.user.press(screen.getByRole('button', { name: 'Date reported, Not set' }));
    await act(() =>
      app.services.DatePicker.getOpenPicker().onConfirm(combineDateAndTime(date, '12:00')),
    );
    await app.user.press(screen.getByRole('button', { name: 'Save accident' }));
    return app;
  }

  it('counts down to the report on Home', async () => {
    await renderApp({ records });

    expect(
      screen.getByRole('button', { name: 'Accident report, Submit by 7 Apr, 23 days left' }),
    ).toBeOnTheScreen();
  });

  it('leaves Home once the date reported is saved', async () => {
    const { driver } = await enterReportDate(TEST_DATE);

    expect(screen.queryByText('Accident report')).not.toBeOnTheScreen();
    expect(await driver.listRecords('accident')).toMatchObject([
      { data: { reportedOn: TEST_DATE } },
    ]);
  });

  it('refuses a date reported before the accident', async () => {
    const { driver } = await enterReportDate('2027-03-07');

    expect(screen.getByText('This is before the accident')).toBeOnTheScreen();
    expect((await driver.listRecords('accident'))[0]?.data.reportedOn).toBeUndefined();
  });

  it('can be completed after its vehicle, the only one, was deleted', async () => {
    const deletedVehicle = buildVehicle({ deletedAt: buildInstant(TEST_DATE, '07:00') });
    const { user, driver } = await renderApp({ records: [deletedVehicle, ...records.slice(1)] });
    await user.press(screen.getByRole('button', { name: /^Accident report/ }));
    await user.paste(screen.getByLabelText('Cause'), 'Wet road');

    await user.press(screen.getByRole('button', { name: 'Save accident' }));

    expect(await driver.listRecords('accident')).toMatchObject([
      { data: { vehicleId: TEST_VEHICLE_ID, cause: 'Wet road' } },
    ]);
  });

  it('names the retention duty before it is deleted', async () => {
    const { user } = await renderApp({ records });
    await user.press(screen.getByRole('button', { name: /^Accident report/ }));

    await user.press(screen.getByRole('button', { name: 'Delete this record' }));

    expect(screen.getByText(/3 years.*8 Mar 2030/)).toBeOnTheScreen();
  });
});
