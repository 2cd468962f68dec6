import {
  buildInspection,
  buildInspectionItems,
  buildRollCall,
  buildVehicle,
  buildWorkReport,
  TEST_DATE,
} from '../../dev/sampleData/recordBuilders';
import {
  buildReportInProgress,
  buildSegment,
  buildShift,
  getTestTime,
} from '../../dev/sampleData/shiftBuilders';
import { addDays, MINUTE_MS } from '../../src/domain/dates';
import { scene } from '../support/scene';

const YESTERDAY = addDays(TEST_DATE, -1);

scene('driving', async ({ startApp, capture }) => {
  const { page, t, advanceTime } = await startApp({
    records: [...buildShift(), buildWorkReport({ date: YESTERDAY, endMeter: 52_340 })],
  });
  await capture('ready');
  await page.getByRole('button', { name: t('timer.actions.startDrive') }).click();
  await page.getByRole('progressbar').waitFor();
  await advanceTime(94 * MINUTE_MS);
  await capture('driving');
  await advanceTime(120 * MINUTE_MS);
  await capture('warning');
  await advanceTime(31 * MINUTE_MS);
  await capture('alert');
  await page.getByRole('button', { name: t('timer.actions.stop'), exact: true }).click();
  await page.getByText(t('timer.idle.restNeeded')).waitFor();
  await capture('stopped');
});

scene('resting', async ({ startApp, capture }) => {
  const records = buildShift(
    buildSegment('drive', '08:00', '11:00'),
    buildSegment('rest', '11:00'),
  );
  const { advanceTime } = await startApp({ records, now: getTestTime('11:04') });
  await capture('rest-not-counted');
  await advanceTime(8 * MINUTE_MS);
  await capture('rest-counted');
  await advanceTime(20 * MINUTE_MS);
  await capture('rest-complete');
});

scene('notifications denied on a drive from yesterday', async ({ startApp, capture }) => {
  const report = buildReportInProgress({
    date: YESTERDAY,
    segments: [buildSegment('drive', '22:00', undefined, YESTERDAY)],
  });
  const { page, restart } = await startApp({
    records: [buildVehicle(), report],
    now: getTestTime('00:40'),
  });
  await page.evaluate(() =>
    window.keirokuPreview.notifications.setPermissions({ status: 'denied' }),
  );
  await restart();
  await capture('notifications-denied');
});

scene('blocking warning', async ({ startApp, capture }) => {
  const inspection = buildInspection({
    items: buildInspectionItems({ code: 'brake_pedal', result: 'ng' }),
  });
  const { page, t } = await startApp({ records: [buildVehicle(), inspection] });
  await page.getByRole('button', { name: t('timer.actions.startDrive') }).click();
  await capture('blocking-warning');
});

scene('alcohol detected', async ({ startApp, capture }) => {
  await startApp({
    records: [buildVehicle(), buildInspection(), buildRollCall({ alcoholMgL: 0.1 })],
  });
  await capture('alcohol');
});

scene('forgotten timer', async ({ startApp, capture }) => {
  const report = buildReportInProgress({
    date: YESTERDAY,
    segments: [buildSegment('drive', '15:00', undefined, YESTERDAY)],
  });
  const { page, t } = await startApp({ records: [buildVehicle(), report] });
  await capture('forgotten');
  await page.getByRole('button', { name: t('timer.abandoned.action') }).click();
  await capture('forgotten-sheet');
});
