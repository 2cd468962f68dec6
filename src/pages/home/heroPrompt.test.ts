import {
  buildInspection,
  buildInspectionItems,
  buildRollCall,
  buildWorkReport,
  TEST_DATE,
  TEST_VEHICLE_ID,
  type SampleRecord,
} from '../../../dev/sampleData/recordBuilders';
import { buildReportInProgress, buildSegment } from '../../../dev/sampleData/shiftBuilders';
import { setUpPhone } from '../../../dev/testing/TestPhone';
import { selectDriveWarnings } from '../../redux/selectors/driving';
import { selectWorkDay } from '../../redux/selectors/workDay';
import { getHeroPrompt } from './heroPrompt';

const CHECKS = [buildInspection(), buildRollCall()];
const FAILED_INSPECTION = buildInspection({
  items: buildInspectionItems({ code: 'brake_pedal', result: 'ng' }),
});

describe('getHeroPrompt', () => {
  it.each<[string, string, SampleRecord[]]>([
    ['inspection', 'without records', []],
    ['drive', 'after the pre roll call', CHECKS],
    [
      'report',
      'after a drive',
      [...CHECKS, buildReportInProgress({ segments: [buildSegment('drive', '07:40', '07:55')] })],
    ],
    ['repair', 'while not permitted', [FAILED_INSPECTION, buildRollCall()]],
    [
      'report',
      'while not permitted, with a report',
      [FAILED_INSPECTION, buildRollCall(), buildReportInProgress()],
    ],
    [
      'alcohol',
      'after an alcohol reading',
      [buildInspection(), buildRollCall({ alcoholMgL: 0.05 })],
    ],
    [
      'complete',
      'with all four records',
      [...CHECKS, buildWorkReport(), buildRollCall({ phase: 'post' })],
    ],
  ])('is %s %s', async (expected, _name, records) => {
    const { phone } = await setUpPhone({ records });
    const day = selectWorkDay(phone.state, TEST_VEHICLE_ID, TEST_DATE);
    const isClearToDrive = selectDriveWarnings(phone.state, day).length === 0;

    expect(getHeroPrompt(day, isClearToDrive)).toBe(expected);
  });
});
