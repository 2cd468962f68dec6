import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildInspection,
  buildRollCall,
  buildVehicle,
  buildWorkReport,
} from '../../../dev/sampleData/recordBuilders';
import {
  buildReportInProgress,
  buildSegment,
  buildShift,
  getTestTime,
} from '../../../dev/sampleData/shiftBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { listReports, pressButton } from '../../../dev/testing/reportActions';
import { MINUTE_MS, toInstant } from '../../domain/dates';
import { MAX_SEGMENT_COUNT } from '../../domain/records/schemas/workReportSchema';
import * as heroPrompt from '../home/heroPrompt';

describe('the gauge', () => {
  it('shows the warning at 3:30 without re-rendering the rest of Home', async () => {
    const { advanceTime } = await renderApp({
      records: buildShift(buildSegment('drive', '08:00')),
      now: getTestTime('11:30') - 2000,
    });
    const homeRenderSpy = jest.spyOn(heroPrompt, 'getHeroPrompt');
    expect(screen.queryByText('Break needed soon')).toBeNull();

    await advanceTime(2000);

    expect(screen.getByText('Break needed soon')).toBeOnTheScreen();
    expect(homeRenderSpy).not.toHaveBeenCalled();
  });

  it('says so when notifications are denied', async () => {
    const { t } = await renderApp({
      records: buildShift(buildSegment('drive', '07:50')),
      arrange: ({ services }) => services.notifications.setPermissions({ status: 'denied' }),
    });

    expect(screen.getByText(t('notifications.banner.off.driving'))).toBeOnTheScreen();
  });
});

describe('the buttons', () => {
  it('record a drive, a rest and a stop as touching segments', async () => {
    const app = await renderApp({ records: buildShift() });

    await pressButton(app, 'Start driving');
    await app.restart(getTestTime('10:00'));
    await pressButton(app, 'Start rest');
    await app.restart(getTestTime('10:30'));
    await pressButton(app, 'Stop');

    expect(await listReports(app)).toMatchObject([
      {
        segments: [buildSegment('drive', '08:00', '10:00'), buildSegment('rest', '10:00', '10:30')],
      },
    ]);
  });

  it('ignore the second half of a double tap', async () => {
    const app = await renderApp({ records: buildShift(buildSegment('drive', '07:00')) });

    await fireEvent.press(screen.getByRole('button', { name: 'Start rest' }));
    await app.advanceTime(150);
    await pressButton(app, 'Start driving');

    expect(await listReports(app)).toMatchObject([
      { segments: [{ kind: 'drive' }, { kind: 'rest', end: null }] },
    ]);
  });

  it('start a second report from the end meter of the finished one', async () => {
    const app = await renderApp({
      records: [...buildShift(), buildWorkReport({ endMeter: 52_340 })],
    });

    await pressButton(app, 'Start driving');

    expect(
      screen.getByRole('button', { name: /^Work report, In progress, From 52,340 km/ }),
    ).toBeOnTheScreen();
  });

  it('show a failed write and leave the timer stopped', async () => {
    const app = await renderApp({ records: buildShift() });
    app.services.storage.shouldFailWrites = true;

    await pressButton(app, 'Start driving');

    expect(screen.getByText(app.t('errors.storage'))).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('a full report', () => {
  it('names the note that has no room for a dismissal', async () => {
    const note = 'a'.repeat(4000);
    const app = await renderApp({ records: [buildVehicle(), buildReportInProgress({ note })] });

    await pressButton(app, 'Start driving');
    await pressButton(app, 'Drive anyway');

    expect(screen.getByText('The report’s note is full')).toBeOnTheScreen();
    expect(await listReports(app)).toMatchObject([{ note, segments: [] }]);
  });

  it('names the segment limit', async () => {
    const getInstant = (index: number) => toInstant(getTestTime('04:00') + index * MINUTE_MS);
    const segments = Array.from({ length: MAX_SEGMENT_COUNT }, (_, index) => ({
      kind: 'rest' as const,
      start: getInstant(index),
      end: getInstant(index + 1),
    }));
    const app = await renderApp({ records: buildShift(...segments) });

    await pressButton(app, 'Start driving');

    expect(screen.getByText('The report has 200 driving and rest entries')).toBeOnTheScreen();
    expect(await listReports(app)).toMatchObject([{ segments }]);
  });
});

describe('the blocking warning', () => {
  it('starts nothing when the driver declines', async () => {
    const app = await renderApp();

    await pressButton(app, 'Start driving');
    await pressButton(app, 'Do not drive');

    expect(await listReports(app)).toEqual([]);
  });

  it('notes a dismissal with the time at which it was dismissed', async () => {
    const app = await renderApp({
      records: [buildVehicle(), buildInspection(), buildRollCall({ alcoholMgL: 0.05 })],
    });

    await pressButton(app, 'Start driving');
    await app.advanceTime(MINUTE_MS);
    await pressButton(app, 'Drive anyway');

    expect(await listReports(app)).toMatchObject([
      { note: '15 Mar 8:01 Dismissed the warning and started driving: alcohol reading above 0' },
    ]);
  });
});
