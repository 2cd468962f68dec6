import { buildDemoRecords } from '../../dev/sampleData/demoRecords';
import { TEST_DATE } from '../../dev/sampleData/recordBuilders';
import { MINUTE_MS } from '../../src/domain/dates';
import { scene } from '../support/scene';

const TOAST_DURATION_MS = 5000;

scene('the strip in the README', async ({ startApp, capture }) => {
  const { page, t, advanceTime } = await startApp({ records: buildDemoRecords(TEST_DATE) });
  const press = (key) => page.getByRole('button', { name: t(key) }).click();
  await page.evaluate(() => window.keirokuPreview.notifications.requestPermission());
  await press('home.steps.inspection.action');
  await press('inspection.allOk');
  await capture('2-inspection');
  await press('inspection.save');
  await page.getByRole('button', { name: t('home.steps.preRollCall.action') }).waitFor();
  await advanceTime(TOAST_DURATION_MS);
  await advanceTime(TOAST_DURATION_MS);
  await capture('1-home');
  await press('home.steps.preRollCall.action');
  await press('rollCall.usual');
  await press('rollCall.save');
  await press('timer.actions.startDrive');
  await page.getByRole('progressbar').waitFor();
  await advanceTime(160 * MINUTE_MS);
  await capture('3-timer');
  await page.getByRole('tab', { name: t('common.tabs.records') }).click();
  await page.getByRole('radio', { name: t('records.views.calendar') }).click();
  await capture('4-calendar');
  await page.getByRole('tab', { name: t('common.tabs.summary') }).click();
  await press('common.previousMonth');
  await capture('5-summary');
});
