import { fireEvent, screen } from '@testing-library/react-native';

import { buildVehicle, buildWorkReport } from '../../../dev/sampleData/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  enterText,
  listReports,
  openReport,
  pickDateTime,
  pressButton,
} from '../../../dev/testing/reportActions';
import { combineDateAndTime, DAY_MS } from '../../domain/dates';

async function renderReport(...records: ReturnType<typeof buildWorkReport>[]) {
  const app = await renderApp({ records: [buildVehicle(), ...records] });
  await openReport(app);
  return app;
}

describe('meters', () => {
  it('starts a back-dated report from the report before it and leaves the next one unchanged', async () => {
    const app = await renderReport(
      buildWorkReport({ date: '2027-01-05', endMeter: 52_340 }),
      buildWorkReport({ date: '2027-01-08', startMeter: 52_340, endMeter: 52_700 }),
    );

    await pickDateTime(app, 'Work date', combineDateAndTime('2027-01-06', '12:00'));
    await enterText('End meter', '52400');
    await pressButton(app, 'Save report');

    expect((await listReports(app)).slice(1)).toMatchObject([
      { date: '2027-01-06', startMeter: 52_340, endMeter: 52_400, endedAt: null },
      { date: '2027-01-08', startMeter: 52_340, endMeter: 52_700 },
    ]);
  });

  it('hints at a gap after the previous report', async () => {
    await renderReport(buildWorkReport({ date: '2027-03-13', endMeter: 52_340 }));

    await enterText('Start meter', '52400');
    await fireEvent(screen.getByLabelText('Start meter'), 'blur');

    expect(screen.getByText('60 km is not in any report')).toBeOnTheScreen();
  });

  it('asks before saving 1,001 km', async () => {
    const app = await renderReport();

    await enterText('End meter', '53001');
    await pressButton(app, 'Save report');

    expect(screen.getByText('Did you drive 1,001 km?')).toBeOnTheScreen();
    expect(await listReports(app)).toEqual([]);
  });

  it('carries over the corrected value of a typo', async () => {
    const app = await renderReport();
    await enterText('End meter', '523,400');
    await pressButton(app, 'Save report');
    await pressButton(app, 'Yes, save it');

    await openReport(app);
    await enterText('End meter', '52,340');
    await pressButton(app, 'Save report');
    await app.restart(Date.now() + DAY_MS);

    expect(screen.getByText('From 52,340 km')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('saves expenses by category and drops a blank row', async () => {
    const app = await renderReport();

    await pressButton(app, 'Add Fuel');
    await enterText('Fuel', '3,420');
    await pressButton(app, 'Add Parking');
    await pressButton(app, 'Save report');

    expect(await listReports(app)).toMatchObject([
      { expenses: [{ category: 'fuel', amountYen: 3420 }] },
    ]);
  });

  it('asks before adding a second report to a day', async () => {
    const app = await renderReport(buildWorkReport({ date: '2027-03-13' }));

    await pickDateTime(app, 'Work date', combineDateAndTime('2027-03-13', '12:00'));
    await pressButton(app, 'Save report');

    expect(screen.getByText('That day already has a report')).toBeOnTheScreen();
    expect(await listReports(app)).toHaveLength(1);
  });

  it('keeps the form and its input when the write fails', async () => {
    const app = await renderReport();
    await enterText('Sales', '19040');
    app.services.storage.shouldFailWrites = true;

    await pressButton(app, 'Save report');

    expect(screen.getByText(app.t('errors.storage'))).toBeOnTheScreen();
    expect(screen.getByLabelText('Sales')).toHaveDisplayValue('19040');
    expect(await listReports(app)).toEqual([]);
  });
});

describe('the footer', () => {
  it('names the empty fields that the law requires once there is an end meter', async () => {
    await renderReport();
    expect(screen.queryByText('The law also asks for')).toBeNull();

    await enterText('End meter', '52100');
    await enterText('Start location', 'Depot');

    expect(screen.getByText('Route, End location')).toBeOnTheScreen();
  });
});
