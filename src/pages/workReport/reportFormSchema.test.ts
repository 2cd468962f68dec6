import { buildInstant, TEST_DATE } from '../../../dev/sampleData/recordBuilders';
import {
  buildReportInProgress,
  buildSegment,
  getTestTime,
} from '../../../dev/sampleData/shiftBuilders';
import { toFormValues, type ReportFormValues } from './reportForm';
import { createReportFormSchema } from './reportFormSchema';

const schema = createReportFormSchema([buildSegment('drive', '08:00')], {
  now: () => getTestTime('17:00'),
});

function parseValues(changes: Partial<ReportFormValues>) {
  return schema.validateSync({ ...toFormValues(buildReportInProgress().data), ...changes });
}

describe('createReportFormSchema', () => {
  it.each([
    ['salesYen', '３０，０００', 30_000],
    ['salesYen', '¥30,000', 30_000],
    ['salesYen', '30000円', 30_000],
    ['salesYen', ' ', 0],
    ['deliveries', '', 0],
    ['endMeter', '52,340', 52_340],
    ['endMeter', ' 52340 km', 52_340],
    ['endMeter', '', null],
  ])('reads %s "%s" as %s', (name, text, expected) => {
    expect(parseValues({ [name]: text })).toMatchObject({ [name]: expected });
  });

  it.each([
    ['salesYen', '1e3', 'validation.integer'],
    ['salesYen', '12.5', 'validation.integer'],
    ['salesYen', '-1', 'validation.integer'],
    ['salesYen', '3万', 'validation.integer'],
    ['endMeter', '51,999', 'validation.endMeterBelowStart'],
    ['date', '2027-03-10', 'workReport.errors.segmentsOutsideWorkDate'],
    ['startedAt', buildInstant('2027-03-14', '08:00'), 'workReport.errors.outsideWorkDate'],
    ['endedAt', buildInstant(TEST_DATE, '18:00'), 'validation.future'],
  ])('rejects %s "%s"', (path, text, message) => {
    expect(() => parseValues({ [path]: text })).toThrow(expect.objectContaining({ path, message }));
  });
});
