import { DAY_MS } from '../../src/domain/dates';
import { RECORD_TYPES } from '../../src/domain/records/recordTypes';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { DriverClient } from './DriverClient';
import { TEST_DATE, TEST_NOW, TEST_VEHICLE_ID } from './recordBuilders';
import { DEMO_CREDENTIALS, seedDemoData } from './seedDemoData';

async function createSeededApi() {
  const api = createFakeApi();
  await seedDemoData(api, TEST_NOW);
  return { api, driver: await DriverClient.signIn(api, DEMO_CREDENTIALS) };
}

it('creates records of every type', async () => {
  const { driver } = await createSeededApi();

  const types = new Set((await driver.pullRows()).map(({ type }) => type));

  expect(types).toEqual(new Set(RECORD_TYPES));
});

it('leaves today unrecorded', async () => {
  const { driver } = await createSeededApi();

  const rows = await driver.pullRows();

  expect(rows.filter(({ data }) => data.date >= TEST_DATE)).toEqual([]);
});

it('changes nothing when it runs again on the same day', async () => {
  const { api, driver } = await createSeededApi();
  const rows = await driver.pullRows();

  await seedDemoData(api, TEST_NOW);

  expect(await driver.pullRows()).toEqual(rows);
});

it('continues the odometer when it runs again on a later day', async () => {
  const { api, driver } = await createSeededApi();

  await seedDemoData(api, TEST_NOW + 10 * DAY_MS);

  const reports = (await driver.listRecords('work_report'))
    .map(({ data }) => data)
    .filter(({ vehicleId }) => vehicleId === TEST_VEHICLE_ID);
  expect(reports.at(-1).date).toBe('2027-03-24');
  expect(reports.slice(1).map(({ startMeter }) => startMeter)).toEqual(
    reports.slice(0, -1).map(({ endMeter }) => endMeter),
  );
});
