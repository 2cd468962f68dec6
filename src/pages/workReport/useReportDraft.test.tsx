import { screen } from '@testing-library/react-native';

import { buildVehicle } from '../../../dev/sampleData/recordBuilders';
import { buildSegment, buildShift, getTestTime } from '../../../dev/sampleData/shiftBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  enterText,
  listReports,
  openReport,
  pressButton,
} from '../../../dev/testing/reportActions';

async function renderWithTypedSales(records = buildShift()) {
  const app = await renderApp({ records, now: getTestTime('10:00') });
  await openReport(app);
  await enterText('Sales', '190');
  await app.advanceTime(0);
  return app;
}

describe('the draft', () => {
  it('restores typed input after a kill', async () => {
    const app = await renderWithTypedSales();

    await app.restart();
    await openReport(app);

    expect(screen.getByLabelText('Sales')).toHaveDisplayValue('190');
    expect(screen.getByText('Restored what you were typing')).toBeOnTheScreen();
  });

  it('applies to the report that the timer creates after a kill', async () => {
    const app = await renderWithTypedSales();

    await app.restart();
    await pressButton(app, 'Start driving');
    await openReport(app);

    expect(screen.getByLabelText('Sales')).toHaveDisplayValue('190');
  });

  it('is deleted when the driver discards it', async () => {
    const app = await renderWithTypedSales();

    await pressButton(app, 'Back');
    await pressButton(app, 'Discard');
    await openReport(app);

    expect(screen.getByLabelText('Sales')).toHaveDisplayValue('');
  });

  it('is deleted when the report is saved', async () => {
    const app = await renderWithTypedSales();

    await pressButton(app, 'Save report');
    await openReport(app);

    expect(screen.queryByText('Restored what you were typing')).toBeNull();
  });
});

describe('the timer and the open form', () => {
  it('does not write typed input to the record when the timer starts', async () => {
    const app = await renderWithTypedSales();

    await pressButton(app, 'Start driving');

    expect(await listReports(app)).toMatchObject([{ salesYen: 0, segments: [{ kind: 'drive' }] }]);
    expect(screen.getByLabelText('Sales')).toHaveDisplayValue('190');
  });

  it('keeps the segments that started while the form was open', async () => {
    const app = await renderWithTypedSales(buildShift(buildSegment('drive', '08:00')));

    await pressButton(app, 'Start rest');
    await pressButton(app, 'Save report');

    expect(await listReports(app)).toMatchObject([
      { salesYen: 190, segments: [{ kind: 'drive' }, { kind: 'rest', end: null }] },
    ]);
  });

  it('keeps both a typed note and a dismissed warning', async () => {
    const app = await renderWithTypedSales([buildVehicle()]);
    await enterText('Note', 'Heavy rain');

    await pressButton(app, 'Start driving');
    await pressButton(app, 'Drive anyway');
    await pressButton(app, 'Save report');

    expect(await listReports(app)).toMatchObject([
      {
        note: 'Heavy rain\n15 Mar 10:00 Dismissed the warning and started driving: no inspection, no pre roll call',
      },
    ]);
  });

  it('closes without a question when only the timer was used', async () => {
    const app = await renderApp({ records: buildShift() });
    await openReport(app);
    await pressButton(app, 'Start driving');

    await pressButton(app, 'Back');

    expect(screen.queryByLabelText('Sales')).toBeNull();
  });
});
