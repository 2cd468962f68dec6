import { screen } from '@testing-library/react-native';

import {
  buildVehicle,
  buildWorkReport,
  SECOND_VEHICLE_ID,
} from '../../../dev/sampleData/recordBuilders';
import {
  buildReportInProgress,
  buildSegment,
  buildShift,
  getTestTime,
} from '../../../dev/sampleData/shiftBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  enterText,
  listReports,
  openReport,
  pickDateTime,
  pressButton,
} from '../../../dev/testing/reportActions';

const MORNING_DRIVE = buildSegment('drive', '08:00', '10:00');
const REST = buildSegment('rest', '10:00', '10:30');

async function renderReport(records = buildShift(MORNING_DRIVE, REST)) {
  const app = await renderApp({ records, now: getTestTime('17:00') });
  await openReport(app);
  return app;
}

describe('editing segments', () => {
  it('adds a rest with its location after the last drive', async () => {
    const app = await renderReport(buildShift(MORNING_DRIVE));

    await pressButton(app, 'Add driving or rest');
    await pickDateTime(app, 'End: Time', getTestTime('10:30'));
    await enterText('Rest location', 'Daikoku PA');
    await pressButton(app, 'Save');

    expect(await listReports(app)).toMatchObject([
      { segments: [MORNING_DRIVE, { ...REST, location: 'Daikoku PA' }] },
    ]);
  });

  it('deletes a segment after a confirmation', async () => {
    const app = await renderReport();

    await pressButton(app, /^10:00/);
    await pressButton(app, 'Delete this entry');
    await pressButton(app, 'Delete');

    expect(await listReports(app)).toMatchObject([{ segments: [MORNING_DRIVE] }]);
  });

  it('rejects an overlap with the report of another vehicle', async () => {
    const otherReport = buildWorkReport({
      vehicleId: SECOND_VEHICLE_ID,
      segments: [buildSegment('drive', '11:00', '12:00')],
    });
    const app = await renderReport([...buildShift(MORNING_DRIVE), otherReport]);

    await pressButton(app, /^8:00/);
    await pickDateTime(app, 'End: Time', getTestTime('11:30'));
    await pressButton(app, 'Save');

    expect(screen.getByText('This overlaps driving or rest in another report')).toBeOnTheScreen();
    expect(await listReports(app)).toContainEqual(
      expect.objectContaining({ segments: [MORNING_DRIVE] }),
    );
  });

  it('asks before discarding an edit', async () => {
    const app = await renderReport();
    await pressButton(app, /^10:00/);
    await enterText('Rest location', 'Daikoku PA');

    await pressButton(app, 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a timer that was left running', () => {
  it('ends at the time that the driver enters', async () => {
    const segments = [buildSegment('drive', '15:00', undefined, '2027-03-14')];
    const app = await renderApp({
      records: [buildVehicle(), buildReportInProgress({ date: '2027-03-14', segments })],
    });

    await pressButton(app, 'Enter the end time');
    await pickDateTime(app, 'End: Time', getTestTime('17:30'));
    await pressButton(app, 'Save');

    expect(await listReports(app)).toMatchObject([
      { segments: [buildSegment('drive', '15:00', '17:30', '2027-03-14')] },
    ]);
  });

  it('asks for its end time before the report is finished', async () => {
    const app = await renderApp({
      records: buildShift(buildSegment('drive', '08:00')),
      now: getTestTime('22:00'),
    });
    await openReport(app);

    await enterText('End meter', '52100');
    await pressButton(app, 'Save report');

    expect(screen.getByText('When did it end?')).toBeOnTheScreen();
    expect(await listReports(app)).toMatchObject([{ endMeter: null, segments: [{ end: null }] }]);
  });
});
