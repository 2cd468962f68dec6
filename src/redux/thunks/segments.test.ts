import { TEST_DATE, TEST_VEHICLE_ID } from '../../../dev/sampleData/recordBuilders';
import { buildReportInProgress, buildSegment } from '../../../dev/sampleData/shiftBuilders';
import { setUpPhone } from '../../../dev/testing/TestPhone';
import type { Segment } from '../../domain/records/recordTypes';
import { startSegment } from './segments';

async function startDriveAfter(segment: Segment) {
  const report = buildReportInProgress({ segments: [segment] });
  const { phone } = await setUpPhone({ records: [report] });
  await phone.dispatch(
    startSegment({ reportId: report.id, vehicleId: TEST_VEHICLE_ID, date: TEST_DATE }, 'drive'),
  );
  return phone.getRecord(report)?.data.segments;
}

describe('startSegment', () => {
  it('leaves a running segment of the same kind unchanged', async () => {
    const drive = buildSegment('drive', '07:00');

    expect(await startDriveAfter(drive)).toEqual([drive]);
  });

  it('starts after the last segment when the clock has been set back', async () => {
    const drive = buildSegment('drive', '07:40', '08:10');

    expect(await startDriveAfter(drive)).toEqual([drive, buildSegment('drive', '08:10')]);
  });
});
