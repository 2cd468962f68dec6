import { buildReportInProgress } from '../../../dev/sampleData/shiftBuilders';
import { rebaseValues, toFormValues } from './reportForm';

const BEFORE = toFormValues(buildReportInProgress().data);

describe('rebaseValues', () => {
  it('takes a new baseline value for an untouched field', () => {
    const rebased = rebaseValues({ ...BEFORE, salesYen: '190' }, BEFORE, {
      ...BEFORE,
      deliveries: '95',
    });
    expect(rebased).toEqual({ ...BEFORE, salesYen: '190', deliveries: '95' });
  });

  it('keeps an edited field whose baseline value also changed', () => {
    const rebased = rebaseValues({ ...BEFORE, startMeter: '51000' }, BEFORE, {
      ...BEFORE,
      startMeter: '52,340',
    });
    expect(rebased.startMeter).toBe('51000');
  });
});
