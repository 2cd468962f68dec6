import { buildInspection, buildRollCall } from '../../../dev/sampleData/recordBuilders';
import { listDriveWarnings } from './driveWarnings';

const inspection = buildInspection({ verdict: 'permitted' }).data;
const preRollCall = buildRollCall().data;
const READY = { inspection, preRollCall, driverRollCalls: [preRollCall] };

describe('listDriveWarnings', () => {
  it.each([
    ['a permitted vehicle and a clear roll call', {}, []],
    ['a verdict of caution', { inspection: buildInspection({ verdict: 'caution' }).data }, []],
    [
      'a verdict of not permitted',
      { inspection: buildInspection({ verdict: 'not_permitted' }).data },
      ['not_permitted'],
    ],
    [
      'an alcohol reading above 0',
      { driverRollCalls: [preRollCall, { ...preRollCall, alcoholMgL: 0.01 }] },
      ['alcohol'],
    ],
    [
      'no records',
      { inspection: undefined, preRollCall: undefined },
      ['no_inspection', 'no_pre_roll_call'],
    ],
  ])('with %s', (_name, overrides, expected) => {
    expect(listDriveWarnings({ ...READY, ...overrides })).toEqual(expected);
  });
});
