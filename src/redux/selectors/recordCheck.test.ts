import { buildCompleteDay } from '../../../dev/sampleData/completeDay';
import {
  buildAccident,
  buildInspection,
  buildInspectionItems,
  buildInstant,
  buildRollCall,
  buildWorkReport,
  SECOND_VEHICLE_ID,
  TEST_DATE,
  TEST_NOW,
  type SampleRecord,
} from '../../../dev/sampleData/recordBuilders';
import { createStoreWithRecords } from '../../../dev/testing/createStoreWithRecords';
import { combineDateAndTime } from '../../domain/dates';
import { selectRecordCheck } from './recordCheck';

const DATE = '2027-03-10';
const { inspection, preRollCall, report, postRollCall } = buildCompleteDay(DATE);
const NG_INSPECTION = buildInspection({
  date: DATE,
  items: buildInspectionItems({ code: 'brake_pedal', result: 'ng' }),
});
const ACCIDENT_DETAILS = {
  otherPartyNames: 'なし',
  cause: '後方不注意',
  preventionMeasures: '降車確認',
};

function listOmissions(records: SampleRecord[], now = TEST_NOW) {
  const { checkedDays } = selectRecordCheck(
    createStoreWithRecords(records).getState(),
    '2027-03',
    now,
  );
  return checkedDays.flatMap(({ omissions }) => omissions);
}

function buildMissingRecords(...steps: string[]) {
  return steps.map((step) => ({ kind: 'missingRecord', step }));
}

it('finds nothing on a complete day', () => {
  expect(listOmissions([inspection, preRollCall, report, postRollCall])).toEqual([]);
});

it('lists each record that a working day lacks', () => {
  expect(listOmissions([report])).toEqual(
    buildMissingRecords('inspection', 'preRollCall', 'postRollCall'),
  );
});

it('lists an unfinished report once, without its empty fields', () => {
  const unfinished = buildWorkReport({ date: DATE, endMeter: null });

  expect(listOmissions([inspection, preRollCall, report, unfinished, postRollCall])).toMatchObject([
    { kind: 'unfinishedReport', record: { id: unfinished.id } },
  ]);
});

it('lists the empty required fields of a saved record', () => {
  const incomplete = buildRollCall({ date: DATE, phase: 'post', operationReport: null });

  expect(listOmissions([inspection, preRollCall, report, incomplete])).toMatchObject([
    { kind: 'missingFields', record: { id: incomplete.id }, fields: ['operationReport'] },
  ]);
});

it('does not count the records of one vehicle for another', () => {
  const other = buildCompleteDay(DATE, SECOND_VEHICLE_ID);

  expect(
    listOmissions([
      inspection,
      preRollCall,
      report,
      postRollCall,
      other.preRollCall,
      other.report,
      other.postRollCall,
    ]),
  ).toEqual(buildMissingRecords('inspection'));
});

it('leaves out other months', () => {
  expect(listOmissions([buildInspection({ date: '2027-02-28' })])).toEqual([]);
});

describe('a day on which driving was forbidden', () => {
  it('needs nothing after a not-permitted inspection', () => {
    expect(listOmissions([NG_INSPECTION])).toEqual([]);
  });

  it('needs nothing after a pre roll call that found alcohol', () => {
    expect(
      listOmissions([inspection, buildRollCall({ ...preRollCall.data, alcoholMgL: 0.1 })]),
    ).toEqual([]);
  });

  it('needs its roll calls if the driver drove anyway', () => {
    expect(listOmissions([NG_INSPECTION, report])).toEqual(
      buildMissingRecords('preRollCall', 'postRollCall'),
    );
  });
});

describe('a day that is under way', () => {
  const nightPreRollCall = buildRollCall({ ...preRollCall.data, at: buildInstant(DATE, '22:00') });

  it('is not checked on its own date', () => {
    expect(listOmissions([inspection], combineDateAndTime(DATE, '23:59'))).toEqual([]);
  });

  it('is reported as under way', () => {
    const state = createStoreWithRecords([buildInspection({ date: TEST_DATE })]).getState();

    expect(selectRecordCheck(state, '2027-03', TEST_NOW)).toEqual({
      checkedDays: [],
      hasDayUnderWay: true,
    });
  });

  it('is checked on its own date once the report and the post roll call are done', () => {
    expect(
      listOmissions([preRollCall, report, postRollCall], combineDateAndTime(DATE, '19:00')),
    ).toEqual(buildMissingRecords('inspection'));
  });

  it('is not checked after midnight while the shift is open', () => {
    expect(
      listOmissions([inspection, nightPreRollCall], combineDateAndTime('2027-03-11', '13:59')),
    ).toEqual([]);
  });

  it('is checked 16 hours after the pre roll call', () => {
    expect(
      listOmissions([inspection, nightPreRollCall], combineDateAndTime('2027-03-11', '14:00')),
    ).toEqual(buildMissingRecords('report', 'postRollCall'));
  });

  it('is not checked after midnight while the timer runs', () => {
    const running = buildWorkReport({
      date: DATE,
      endMeter: null,
      segments: [{ kind: 'drive', start: buildInstant(DATE, '23:00') }],
    });

    expect(listOmissions([running], combineDateAndTime('2027-03-11', '01:00'))).toEqual([]);
  });
});

describe('an accident', () => {
  it('makes its date a working day', () => {
    const accident = buildAccident({
      ...ACCIDENT_DETAILS,
      occurredAt: buildInstant(DATE, '10:00'),
    });

    expect(listOmissions([accident])).toEqual(
      buildMissingRecords('inspection', 'preRollCall', 'report', 'postRollCall'),
    );
  });

  it('belongs to the night shift of the day before, across a month end', () => {
    const shift = buildCompleteDay('2027-02-28');
    const latePostRollCall = buildRollCall({
      ...shift.postRollCall.data,
      at: buildInstant('2027-03-01', '04:00'),
    });
    const accident = buildAccident({
      ...ACCIDENT_DETAILS,
      occurredAt: buildInstant('2027-03-01', '01:30'),
    });

    expect(listOmissions([shift.preRollCall, latePostRollCall, accident])).toEqual([]);
  });
});
