import {
  buildAccident,
  buildRollCall,
  buildWorkReport,
} from '../../../../dev/sampleData/recordBuilders';
import { accidentSchema } from './accidentSchema';
import { rollCallSchema } from './rollCallSchema';
import { workReportSchema } from './workReportSchema';

const castReport = (values) => workReportSchema.validateSync(buildWorkReport(values).data);
const castRollCall = (values) => rollCallSchema.validateSync(buildRollCall(values).data);
const matchFieldError = (path, message) => expect.objectContaining({ path, message });

it.each(['３０，０００', '¥30,000', '30000円'])('reads the sales %p as 30000', (salesYen) => {
  expect(castReport({ salesYen }).salesYen).toBe(30_000);
});

it.each(['52,340', ' 52340 km'])('reads the meter %p as 52340', (endMeter) => {
  expect(castReport({ endMeter }).endMeter).toBe(52_340);
});

it.each(['1e3', '12.5', '-1', '3万'])('refuses the sales %p', (salesYen) => {
  expect(() => castReport({ salesYen })).toThrow(matchFieldError('salesYen', 'validation.integer'));
});

it('compares the meters as numbers, and reports the end meter', () => {
  expect(() => castReport({ startMeter: '1,000', endMeter: '999' })).toThrow(
    matchFieldError('endMeter', 'validation.endMeterBelowStart'),
  );
});

it('reads a blank end meter as a report in progress', () => {
  expect(castReport({ endMeter: '' }).endMeter).toBeNull();
});

it.each(['0,15', '０．１５'])('reads the alcohol reading %p as 0.15', (alcoholMgL) => {
  expect(castRollCall({ alcoholMgL }).alcoholMgL).toBe(0.15);
});

it('refuses an alcohol reading above 2', () => {
  expect(() => castRollCall({ alcoholMgL: '2.01' })).toThrow(
    matchFieldError('alcoholMgL', 'validation.max'),
  );
});

it('does not read a blank alcohol reading as 0', () => {
  expect(() => castRollCall({ alcoholMgL: '' })).toThrow(
    matchFieldError('alcoholMgL', 'validation.alcoholReading'),
  );
});

it('clears the alcohol reading when no detector was used', () => {
  expect(castRollCall({ detectorUsed: false, alcoholMgL: '0.00' }).alcoholMgL).toBeNull();
});

it('accepts 0 injured for a serious accident', () => {
  const { data } = buildAccident({ severity: 'serious', injuredCount: '0', damage: '横転' });

  expect(accidentSchema.validateSync(data).injuredCount).toBe(0);
});
