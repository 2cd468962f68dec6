import { buildNotice } from '../dev/sampleData/notices';
import { expect, test } from './support/fixtures';

test('opening a notice marks it read', async ({ startApp, backend }) => {
  await backend.publishNotice(buildNotice({ titleEn: 'Roll call rules change' }));
  const { page } = await startApp();
  await page.getByRole('button', { name: 'Notices, 1 unread' }).click();

  await page.getByRole('button', { name: /^Unread.*Roll call rules change/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^News.*Roll call rules change/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Notices', exact: true })).toBeVisible();
});

test('notices that failed to load appear after a retry', async ({ startApp, backend }) => {
  const { page, failRequests } = await startApp();
  const restoreRequests = await failRequests('/notices', 'network');
  await backend.publishNotice(buildNotice({ titleEn: 'Roll call rules change' }));
  await page.getByRole('button', { name: /^Notices/ }).click();
  await expect(page.getByText('Could not load the notices')).toBeVisible();

  await restoreRequests();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: /Roll call rules change/ })).toBeVisible();
});
