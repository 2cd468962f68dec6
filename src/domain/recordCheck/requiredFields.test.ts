import { buildCompleteDay } from '../../../dev/sampleData/completeDay';
import {
  buildAccident,
  buildInspection,
  buildInstant,
  buildRollCall,
  buildWorkReport,
  TEST_DATE,
} from '../../../dev/sampleData/recordBuilders';
import type { Segment } from '../records/recordTypes';
import { listMissingFields } from './requiredFields';

const { preRollCall, report } = buildCompleteDay(TEST_DATE);

function buildReportWithRest(end: string, overrides: Partial<Segment> = {}) {
  const rest = { start: buildInstant(TEST_DATE, '12:00'), end: buildInstant(TEST_DATE, end) };
  return buildWorkReport({ ...report.data, segments: [{ kind: 'rest', ...rest, ...overrides }] });
}

it('requires the driver and the plate', () => {
  expect(listMissingFields(buildInspection({ driverName: null, plate: null }))).toEqual([
    'driverName',
    'plate',
  ]);
});

it('requires the conductor, the inspection confirmation and instructions before work', () => {
  const rollCall = buildRollCall({ conductorName: null, inspectionConfirmed: false });

  expect(listMissingFields(rollCall)).toEqual([
    'conductorName',
    'inspectionConfirmed',
    'instructions',
  ]);
});

it('requires the operation report after work, but no instructions', () => {
  expect(listMissingFields(buildRollCall({ phase: 'post', operationReport: null }))).toEqual([
    'operationReport',
  ]);
});

it('does not require sleep hours or a note', () => {
  expect(
    listMissingFields(buildRollCall({ ...preRollCall.data, sleepHours: null, note: null })),
  ).toEqual([]);
});

it('requires the times, locations and route of a report', () => {
  expect(listMissingFields(buildWorkReport())).toEqual([
    'startedAt',
    'endedAt',
    'startLocation',
    'endLocation',
    'routeText',
  ]);
});

it('does not require sales, deliveries or segments', () => {
  expect(
    listMissingFields(
      buildWorkReport({ ...report.data, salesYen: 0, deliveries: 0, segments: [] }),
    ),
  ).toEqual([]);
});

it.each([
  ['a 10-minute rest', buildReportWithRest('12:10'), ['restLocation']],
  ['a 9-minute stop', buildReportWithRest('12:09'), []],
  ['a rest that has one', buildReportWithRest('12:30', { location: '芝浦' }), []],
  ['a drive', buildReportWithRest('12:30', { kind: 'drive' }), []],
])('decides whether %s lacks a location', (_name, record, expected) => {
  expect(listMissingFields(record)).toEqual(expected);
});

it('requires the parties, cause and measures of a minor accident, but no report date', () => {
  expect(listMissingFields(buildAccident())).toEqual([
    'otherPartyNames',
    'cause',
    'preventionMeasures',
  ]);
});
