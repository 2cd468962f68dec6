import { buildDemoNotices } from '../../dev/sampleData/notices';
import { scene } from '../support/scene';

scene('list and detail', async ({ startApp, backend, capture }) => {
  for (const notice of buildDemoNotices('2026-10-01')) await backend.publishNotice(notice);
  const { page, t } = await startApp();
  await page.getByRole('button', { name: t('notices.title') }).click();
  await page
    .getByRole('button', { name: t('notices.unread') })
    .first()
    .click();
  await capture('detail');
  await page.getByRole('button', { name: t('common.back') }).click();
  await capture('list');
});

scene('empty and failed', async ({ startApp, capture }) => {
  const { page, t, failRequests } = await startApp();
  await page.getByRole('button', { name: t('notices.title') }).click();
  await page.getByText(t('notices.empty.title')).waitFor();
  await capture('empty');
  await page.getByRole('button', { name: t('common.back') }).click();
  await failRequests('/notices', 'network');
  await page.getByRole('button', { name: t('notices.title') }).click();
  await page.getByText(t('notices.loadFailed')).waitFor();
  await capture('failed');
});
