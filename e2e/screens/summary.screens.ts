import { buildDemoRecords } from '../../dev/sampleData/demoRecords';
import { TEST_DATE } from '../../dev/sampleData/recordBuilders';
import { scene } from '../support/scene';

scene('filled', async ({ startApp, capture }) => {
  const { page, t } = await startApp({ records: buildDemoRecords(TEST_DATE) });
  await page.getByRole('tab', { name: t('common.tabs.summary') }).click();
  await capture('running-month');
  await page.getByRole('button', { name: t('common.previousMonth') }).click();
  await capture('finished-month');
  await page.getByRole('radio', { name: t('summary.year') }).click();
  await capture('year');
});

scene('empty', async ({ startApp, capture }) => {
  const { page, t } = await startApp();
  await page.getByRole('tab', { name: t('common.tabs.summary') }).click();
  await capture('empty');
});
