import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { addPhotos, PHOTO_WIDTH } from './support/photos';

async function recordSeriousAccident(phone: Phone, photoCount: number) {
  const { page, t } = phone;
  await page.getByRole('button', { name: t('home.shortcuts.accident') }).click();
  await addPhotos(phone, photoCount);
  for (const name of ['Intersection', 'Hit from behind', 'Serious', '1 injured', 'Both vehicles']) {
    await page.getByRole('radio', { name }).click();
  }
  await page.getByRole('button', { name: 'Save accident' }).click();
}

function openAccident({ page }: Phone) {
  return page.getByRole('button', { name: 'Accident report' }).click();
}

test('shows the photos of an accident recorded with no signal on a second phone', async ({
  startApp,
  openPhone,
}) => {
  const phone = await startApp();
  await phone.setAirplaneMode(true);
  await recordSeriousAccident(phone, 2);
  await phone.page.getByRole('button', { name: 'Accident report' }).waitFor();
  await phone.restart();
  await openAccident(phone);

  await phone.setAirplaneMode(false);
  await expect(phone.page.getByRole('button', { name: ', Uploaded' })).toHaveCount(2);

  const secondPhone = await openPhone({ driver: phone.driver });
  await openAccident(secondPhone);
  await secondPhone.page.getByRole('button', { name: 'Photo 2, Uploaded' }).click();
  await expect(secondPhone.page.getByAltText('Photo 2')).toHaveJSProperty(
    'naturalWidth',
    PHOTO_WIDTH,
  );
});

test('keeps a photo whose upload fails and uploads it later', async ({ startApp }) => {
  const phone = await startApp();
  const restoreUploads = await phone.failRequests('/media');
  await recordSeriousAccident(phone, 1);
  await openAccident(phone);
  await expect(phone.page.getByRole('button', { name: 'Photo 1, Upload failed' })).toBeVisible();

  await restoreUploads();
  await phone.restart();

  await openAccident(phone);
  await expect(phone.page.getByRole('button', { name: 'Photo 1, Uploaded' })).toBeVisible();
  const [accident] = await phone.driver.listRecords('accident');
  const response = await phone.driver.http.get(accident?.data.photoUrls[0] ?? '');
  expect(response.headers['content-type']).toBe('image/jpeg');
});

test('returns to the form after the app is killed behind the camera', async ({ startApp }) => {
  const phone = await startApp();
  const { page, t } = phone;
  await page.getByRole('button', { name: t('home.shortcuts.accident') }).click();
  await addPhotos(phone, 1);
  await page.getByRole('textbox', { name: 'Location' }).fill('港区芝浦3丁目');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Camera' }).click();
  await chooser;

  await phone.restart();

  await expect(page.getByRole('textbox', { name: 'Location' })).toHaveValue('港区芝浦3丁目');
  await expect(page.getByRole('button', { name: 'Photo 1, On this phone' })).toBeVisible();
});
