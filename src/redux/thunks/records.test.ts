import {
  buildInspection,
  buildRollCall,
  buildVehicle,
  buildWorkReport,
  SECOND_VEHICLE_ID,
  TEST_DATE,
} from '../../../dev/sampleData/recordBuilders';
import { setUpPhone } from '../../../dev/testing/TestPhone';
import { HOUR_MS } from '../../domain/dates';
import { selectPendingCount } from '../selectors/sync';
import { moveRecord, saveRecord } from './records';
import { updateProfile } from './session';

const NO_ORIGIN = { driverName: undefined, plate: undefined, createdAt: undefined };

describe('saveRecord', () => {
  it('fills in the derived fields with no connection', async () => {
    const { phone } = await setUpPhone();
    const report = buildWorkReport({ startMeter: 52_000, endMeter: 52_340 });

    await phone.saveOffline(report);

    expect(phone.getRecord(report).data).toMatchObject({
      distanceKm: 340,
      retainUntil: '2028-03-15',
    });
  });

  it('rejects invalid data, names the field and stores nothing', async () => {
    const { phone } = await setUpPhone();
    const report = buildWorkReport({ startMeter: 100, endMeter: 99 });

    await expect(phone.saveOffline(report)).rejects.toMatchObject({
      code: 'validation_failed',
      field: 'endMeter',
    });

    await phone.restart();
    expect(phone.getRecord(report)).toBeUndefined();
  });

  it('keeps a field that this release does not know', async () => {
    const { driver, phone } = await setUpPhone({ records: [buildRollCall({ pulse: 72 })] });

    await phone.save(buildRollCall({ note: 'edited' }));
    await phone.sync();

    expect(await driver.listRecords('roll_call')).toMatchObject([
      { data: { pulse: 72, note: 'edited' } },
    ]);
  });

  it('applies simultaneous saves of different fields in order', async () => {
    const report = buildWorkReport();
    const { phone } = await setUpPhone({ records: [report] });

    await Promise.all([
      phone.dispatch(saveRecord({ ...report, data: { deliveries: 1 } })),
      phone.dispatch(saveRecord({ ...report, data: { salesYen: 2 } })),
    ]);

    expect(phone.getRecord(report).data).toMatchObject({ deliveries: 1, salesYen: 2 });
  });

  it('copies the name and plate at the first save, and keeps them after a rename', async () => {
    const { phone } = await setUpPhone();
    const rollCall = buildRollCall(NO_ORIGIN);
    await phone.save(rollCall);
    await phone.save(buildVehicle({ plate: 'New plate' }));
    await phone.dispatch(updateProfile({ displayName: 'Demo Driver' }));
    phone.services.clock.advance(HOUR_MS);

    await phone.dispatch(saveRecord({ ...rollCall, data: { note: 'edited' } }));

    expect(phone.getRecord(rollCall).data).toMatchObject({
      driverName: 'Test Driver',
      plate: buildVehicle().data.plate,
      createdAt: `${TEST_DATE}T08:00:00+09:00`,
    });
  });

  it('copies the plate again when the record moves to another vehicle', async () => {
    const report = buildWorkReport();
    const secondVehicle = buildVehicle({ id: SECOND_VEHICLE_ID, plate: 'Second plate' });
    const { phone } = await setUpPhone({ records: [secondVehicle, report] });

    await phone.dispatch(saveRecord({ ...report, data: { vehicleId: SECOND_VEHICLE_ID } }));

    expect(phone.getRecord(report).data.plate).toBe('Second plate');
  });
});

describe('moveRecord', () => {
  const source = buildInspection({ driverName: 'Demo Driver' });
  const target = buildInspection({ date: '2027-03-14' });
  const move = () => moveRecord({ ...source, data: { date: target.data.date } }, target.id);

  it('carries the stored fields to the new id and deletes the old one', async () => {
    const { phone } = await setUpPhone({ records: [source] });

    await phone.dispatch(move());

    expect(phone.getRecord(target).data).toMatchObject({
      date: '2027-03-14',
      driverName: 'Demo Driver',
    });
    expect(phone.getRecord(source)).toBeUndefined();
  });

  it('refuses an id that is in use, and changes neither record', async () => {
    const { phone } = await setUpPhone({ records: [source, target] });

    await expect(phone.dispatch(move())).rejects.toMatchObject({ code: 'record_exists' });

    expect(selectPendingCount(phone.state)).toBe(0);
  });

  it('keeps the old record if the new one cannot be written', async () => {
    const { phone } = await setUpPhone({ records: [source] });
    jest.spyOn(phone.services.storage, 'multiSet').mockRejectedValueOnce(new Error('Full'));

    await expect(phone.dispatch(move())).rejects.toMatchObject({ code: 'storage' });

    expect(phone.getRecord(source)).toBeDefined();
  });
});
