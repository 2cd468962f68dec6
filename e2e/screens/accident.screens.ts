import { buildAccident, buildInstant, buildVehicle } from '../../dev/sampleData/recordBuilders';
import { addPhotos } from '../support/photos';
import { expect, scene } from '../support/scene';

scene('new accident', async ({ startApp, capture }) => {
  const phone = await startApp();
  const { page, t } = phone;
  await page.getByRole('button', { name: t('home.shortcuts.accident') }).click();
  await capture('empty');

  await page.evaluate(() => (window.keirokuPreview.imagePicker.isDenied = true));
  await page.getByRole('button', { name: t('photos.sources.camera') }).click();
  await capture('camera-denied');

  await page.getByRole('radio', { name: t('accident.severities.serious') }).click();
  await page.getByRole('button', { name: t('accident.save') }).click();
  await expect(page.getByRole('textbox', { name: t('accident.location') })).toBeInViewport({
    ratio: 1,
  });
  await capture('errors');
});

scene('photos and draft', async ({ startApp, capture }) => {
  const phone = await startApp();
  const { page, t } = phone;
  await page.getByRole('button', { name: t('home.shortcuts.accident') }).click();
  await addPhotos(phone, 5);
  await page.getByRole('radio', { name: t('accident.suggestions.location.intersection') }).click();
  await page.getByText(t('photos.name', { number: 2 })).click();
  await capture('preview');

  await phone.restart();
  const draftRow = page.getByRole('button', { name: t('accident.draft.homeTitle') });
  await draftRow.scrollIntoViewIfNeeded();
  await capture('home-draft');
  await draftRow.click();
  await capture('restored');

  await page
    .getByRole('button', {
      name: t('photos.remove.action', { name: t('photos.name', { number: 1 }) }),
    })
    .click();
  await capture('remove-photo');
});

scene('serious accident', async ({ startApp, capture }) => {
  const accident = buildAccident({
    occurredAt: buildInstant('2027-03-08', '16:40'),
    description: '交差点を右折中に、直進してきた自転車と接触',
    severity: 'serious',
    injuredCount: 1,
    damage: '自車の左前バンパーにへこみ、自転車の前輪が変形',
    photoUrls: [`/media/${crypto.randomUUID()}`],
  });
  const phone = await startApp({ records: [buildVehicle(), accident] });
  const { page, t } = phone;
  const reportRow = page.getByRole('button', { name: t('accident.report.homeTitle') });
  await reportRow.scrollIntoViewIfNeeded();
  await capture('home-countdown');

  await phone.failRequests('/media');
  await reportRow.click();
  await page.getByText(t('photos.states.unavailable')).click();
  await capture('preview-unavailable');

  await page.getByRole('button', { name: t('common.close') }).click();
  await addPhotos(phone, 1);
  await page.getByText(t('photos.states.pending')).waitFor();
  await page.getByRole('button', { name: t('accident.save') }).click();
  await reportRow.click();
  await page.getByText(t('photos.states.failed')).waitFor();
  await capture('upload-failed');
});
