import {
  buildInspection,
  buildInspectionItems,
  TEST_NOW,
} from '../../../dev/sampleData/recordBuilders';
import { setUpPhone } from '../../../dev/testing/TestPhone';
import { HOUR_MS } from '../../domain/dates';
import { selectConflicts } from '../../redux/selectors/sync';
import { deleteRecord, resolveConflict } from '../../redux/thunks/records';

const defective = buildInspection({
  items: buildInspectionItems({ code: 'brake_pedal', result: 'ng' }),
});

async function setUpConflict() {
  const { driver, phone } = await setUpPhone();
  await driver.putRecords([defective]);
  await phone.saveOffline(buildInspection({ note: 'only in this version' }));
  await phone.reconnect();
  return phone;
}

it('lists a record that two phones wrote independently', async () => {
  const phone = await setUpConflict();

  expect(selectConflicts(phone.state)).toEqual([
    { type: 'inspection', id: defective.id, isDeleted: false },
  ]);
});

it('replaces the whole content with the version that the driver keeps', async () => {
  const phone = await setUpConflict();

  await phone.dispatch(resolveConflict(defective));
  await phone.sync();

  expect(phone.getRecord(defective).data).toEqual({
    ...defective.data,
    verdict: 'not_permitted',
  });
  expect(selectConflicts(phone.state)).toEqual([]);
});

it('lists a conflict that ended in a deletion', async () => {
  const { driver, phone } = await setUpPhone({ records: [buildInspection()] });
  await driver.putRecords([defective], TEST_NOW - HOUR_MS);

  await phone.dispatch(deleteRecord(defective));
  await phone.sync();

  expect(selectConflicts(phone.state)).toMatchObject([{ id: defective.id, isDeleted: true }]);
});

it("does not list an edit of another phone's synced version", async () => {
  const { phone } = await setUpPhone({ records: [defective] });

  await phone.saveOffline(buildInspection(), buildInspection());
  await phone.reconnect();

  expect(selectConflicts(phone.state)).toEqual([]);
});

it('keeps a conflict through a write that has no form behind it', async () => {
  const phone = await setUpConflict();

  await phone.saveOffline(buildInspection());
  expect(selectConflicts(phone.state)).toHaveLength(1);
  await phone.reconnect();

  expect(phone.getRecord(defective)).toMatchObject({ isPending: false, hasConflict: true });
});
