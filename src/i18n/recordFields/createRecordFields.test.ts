import {
  buildAccident,
  buildInspection,
  buildInspectionItems,
  buildInstant,
  buildRollCall,
  buildWorkReport,
} from '../../../dev/sampleData/recordBuilders';
import { createFormatter } from '../createFormatter';
import { createI18n } from '../createI18n';
import { createRecordFields } from './createRecordFields';

const english = createRecordFields(createI18n('en').t, createFormatter('en'));
const japanese = createRecordFields(createI18n('ja').t, createFormatter('ja'));

it('gives a number as a plain value and as text with its unit', () => {
  const { data } = buildWorkReport({ endMeter: 52_340 });

  expect(english.work_report.endMeter.getValue(data)).toBe(52_340);
  expect(english.work_report.endMeter.formatValue(data)).toBe('52,340 km');
});

it('distinguishes a reading of zero from a missing reading', () => {
  const { formatValue } = english.roll_call.alcoholMgL;

  expect(formatValue(buildRollCall({ alcoholMgL: 0 }).data)).toBe('0.00 mg/L');
  expect(formatValue(buildRollCall({ alcoholMgL: null }).data)).toBe('');
});

it('converts an instant to Japan time', () => {
  const { data } = buildAccident({ occurredAt: '2027-01-31T20:30:00Z' });

  expect(japanese.accident.occurredAt.getValue(data)).toBe('2027-02-01T05:30:00+09:00');
  expect(japanese.accident.occurredAt.formatValue(data)).toBe('2027年2月1日 5:30');
});

it('translates a choice', () => {
  const { data } = buildRollCall({ method: 'face_to_face' });

  expect(japanese.roll_call.method.formatValue(data)).toBe('対面');
});

it('names the item of each inspection note', () => {
  const items = buildInspectionItems({ code: 'tire_pressure', result: 'ng', note: 'Rear left' });

  expect(english.inspection.itemNotes.formatValue(buildInspection({ items }).data)).toBe(
    'Tire pressure: Rear left',
  );
});

it('adds up the expenses of one category', () => {
  const { data } = buildWorkReport({
    expenses: [
      { category: 'fuel', amountYen: 3000 },
      { category: 'toll', amountYen: 900 },
      { category: 'fuel', amountYen: 500 },
    ],
  });

  expect(english.work_report.fuelYen.getValue(data)).toBe(3500);
});

it('shows the date of a segment time that is not on the work date', () => {
  const rest = {
    kind: 'rest',
    start: buildInstant('2027-01-31', '23:45'),
    end: buildInstant('2027-02-01', '00:15'),
    location: 'Depot',
  };
  const { data } = buildWorkReport({ date: '2027-01-31', segments: [rest] });

  expect(english.work_report.restSegments.formatValue(data)).toBe('23:45–1 Feb 00:15 Depot');
});
