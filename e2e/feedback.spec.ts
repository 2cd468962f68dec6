import { expect, test } from './support/fixtures';

async function typeFeedback(page, text) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await page.getByRole('radio', { name: 'Request' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill(text);
}

async function sendFeedback(page) {
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

function listFeedback(backend, driver) {
  return backend.query('SELECT * FROM feedback WHERE user_id = $1', [driver.user.id]);
}

test('feedback is stored with its screenshot and the app version', async ({
  startApp,
  backend,
}) => {
  const { page, driver, t } = await startApp();
  await typeFeedback(page, "Fuel'); --の項目");
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('photos.sources.library') }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await page.getByRole('button', { name: /Remove/ }).waitFor();

  await sendFeedback(page);

  await expect
    .poll(() => listFeedback(backend, driver))
    .toMatchObject([
      {
        type: 'request',
        text: "Fuel'); --の項目",
        screenshot_url: expect.stringMatching(/^\/media\//),
        app_version: expect.stringMatching(/^\d/),
      },
    ]);
});

test('a retry after a lost response stores the feedback once', async ({ startApp, backend }) => {
  const { page, driver } = await startApp();
  await typeFeedback(page, 'A widget, please');
  await page.route('**/feedback', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await sendFeedback(page);
  await expect(page.getByText(/Could not reach the server/)).toBeVisible();

  await sendFeedback(page);

  await expect(page.getByText('Thank you for your feedback').first()).toBeVisible();
  expect(await listFeedback(backend, driver)).toHaveLength(1);
});
