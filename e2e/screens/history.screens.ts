import { putConflict } from '../../dev/sampleData/putConflict';
import {
  buildInspection,
  buildInspectionItems,
  buildRollCall,
  buildVehicle,
  TEST_NOW,
} from '../../dev/sampleData/recordBuilders';
import { MINUTE_MS } from '../../src/domain/dates';
import { scene } from '../support/scene';

const LIGHTS_NG = buildInspection({
  items: buildInspectionItems({
    code: 'lights_and_indicators',
    result: 'ng',
    note: '左のブレーキランプが切れている',
  }),
});

scene('change history', async ({ createDriver, openPhone, capture }) => {
  const driver = await createDriver({ records: [buildVehicle()] });
  await driver.putRecords([buildRollCall()], TEST_NOW - 30 * MINUTE_MS);
  await driver.putRecords(
    [
      buildRollCall({
        health: 'fair',
        fatigue: 4,
        note: '昨夜は遅くまで配達。昼に長めの休憩をとる。',
      }),
    ],
    TEST_NOW - 10 * MINUTE_MS,
  );
  const { page, t, failRequests } = await openPhone({ driver });
  await page.getByRole('button', { name: t('rollCall.phases.pre') }).click();
  const historyRow = page.getByRole('button', { name: t('recordForm.history') });

  const restoreRequests = await failRequests('/records', 'pending');
  await historyRow.click();
  await capture('loading');

  await page.clock.fastForward(20_000);
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await capture('load-failed');

  await restoreRequests();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await page.getByRole('button', { name: t('history.showContent') }).click();
  await capture('versions');
});

scene('conflict', async ({ backend, createDriver, openPhone, capture }) => {
  const driver = await createDriver();
  await putConflict(backend, driver, [LIGHTS_NG, buildInspection()]);
  const { page, t } = await openPhone({ driver });
  await capture('conflict-home');

  await page.getByRole('button', { name: t('home.steps.inspection.title') }).click();
  await capture('conflict-form');

  await page.getByRole('button', { name: t('history.conflict.compare') }).click();
  const keepButton = page.getByRole('button', {
    name: t('history.conflict.keep', { letter: 'A' }),
  });
  await keepButton.waitFor();
  await capture('conflict');

  await keepButton.click();
  await capture('conflict-confirm');
});

scene('conflict with a deletion', async ({ backend, createDriver, openPhone, capture }) => {
  const driver = await createDriver();
  await putConflict(backend, driver, [buildRollCall({ fatigue: 4 }), buildRollCall(), null]);
  await putConflict(backend, driver, [buildInspection(), buildInspection()]);
  const { page, t } = await openPhone({ driver });
  const compareButtons = page.getByRole('button', { name: t('history.conflict.compare') });
  await page.getByRole('tab', { name: t('common.tabs.records') }).click();
  await capture('conflict-records');

  await compareButtons.first().click();
  const dismissButton = page.getByRole('button', { name: t('history.conflict.identical.action') });
  await dismissButton.waitFor();
  await capture('conflict-identical');

  await page.getByRole('button', { name: t('common.back') }).click();
  await compareButtons.last().click();
  await page.getByText(t('history.conflict.survivingContent', { letter: 'B' })).waitFor();
  await capture('conflict-deleted');
});
