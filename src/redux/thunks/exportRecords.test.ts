import { createExportLocale } from '../../../dev/sampleData/exportContent';
import {
  buildAccident,
  buildInstant,
  buildRollCall,
  buildVehicle,
  buildWorkReport,
  SECOND_VEHICLE_ID,
} from '../../../dev/sampleData/recordBuilders';
import { setUpPhone } from '../../../dev/testing/TestPhone';
import { getMonthRange } from '../../domain/export/dateRange';
import { getFullSelection } from '../../domain/export/ExportContent';
import { exportRecords, loadHistoryRanges } from './exportRecords';

const MISSING_PHOTO_URL = '/media/00000000-0000-4000-8000-00000000aaaa';
const OPTIONS = { locale: createExportLocale('en'), beginStep: async () => {} };

async function setUpExport(records) {
  const environment = await setUpPhone({ records: [buildVehicle(), ...records] });
  const exportMarch = (overrides = {}) =>
    environment.phone.dispatch(
      exportRecords(
        { ...getFullSelection(getMonthRange('2027-03')), ...overrides },
        ['pdf'],
        OPTIONS,
      ),
    );
  return { ...environment, exportMarch };
}

describe('exportRecords', () => {
  it('ends the range at midnight in Japan', async () => {
    const { exportMarch } = await setUpExport([
      buildAccident({ occurredAt: buildInstant('2027-03-31', '23:50'), location: 'In March' }),
      buildAccident({ occurredAt: '2027-03-31T15:10:00Z', location: 'In April' }),
    ]);

    const { content } = await exportMarch();

    expect(content.records.accident.map(({ location }) => location)).toEqual(['In March']);
  });

  it('includes a record that this phone had not pulled yet', async () => {
    const { driver, exportMarch } = await setUpExport([]);
    await driver.putRecords([buildAccident()]);

    expect((await exportMarch()).recordCount).toBe(1);
  });

  it('orders the pre roll call first, even if it was entered last', async () => {
    const { exportMarch } = await setUpExport([
      buildRollCall({ phase: 'post' }),
      buildRollCall({ createdAt: buildInstant('2027-03-15', '20:00') }),
    ]);

    const { content } = await exportMarch();

    expect(content.records.roll_call.map(({ phase }) => phase)).toEqual(['pre', 'post']);
  });

  it('includes the records of a deleted vehicle', async () => {
    const { exportMarch } = await setUpExport([
      buildVehicle({ id: SECOND_VEHICLE_ID, deletedAt: buildInstant('2027-03-15', '07:00') }),
      buildWorkReport({ vehicleId: SECOND_VEHICLE_ID }),
    ]);

    expect((await exportMarch()).recordCount).toBe(1);
  });

  it('writes no file when no record has a selected type', async () => {
    const { phone, exportMarch } = await setUpExport([buildRollCall()]);

    expect(await exportMarch({ types: ['accident'] })).toBeNull();
    expect(phone.services.exportFiles.filesByUri.size).toBe(0);
  });

  it.each([
    ['network', '/sync'],
    ['service_unavailable', '/sync'],
    ['network', '/media'],
  ])('rejects with %s from %s and writes no file', async (code, path) => {
    const { api, phone, exportMarch } = await setUpExport([
      buildAccident({ photoUrls: [MISSING_PHOTO_URL] }),
    ]);
    api.setFailure(code, path);

    await expect(exportMarch()).rejects.toMatchObject({ code });
    expect(phone.services.exportFiles.filesByUri.size).toBe(0);
  });
});

describe('loadHistoryRanges', () => {
  it('covers the records of every type, pulled or not', async () => {
    const { driver, phone } = await setUpExport([buildRollCall()]);
    await driver.putRecords([buildAccident({ occurredAt: buildInstant('2022-05-10', '09:00') })]);

    expect(await phone.dispatch(loadHistoryRanges())).toEqual([
      getMonthRange('2022-05'),
      getMonthRange('2027-03'),
    ]);
  });
});
