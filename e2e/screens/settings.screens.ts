import { buildVehicle, SECOND_VEHICLE_ID } from '../../dev/sampleData/recordBuilders';
import { scene } from '../support/scene';

async function openSetting({ page, t }, name) {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('button', { name }).click();
}

scene('settings', async ({ startApp, capture }) => {
  const phone = await startApp({ profile: { businessName: 'デモ運送' } });
  const { page, t } = phone;
  const pages = {
    profile: 'Test Driver',
    sync: t('syncStatus.synced'),
    display: t('settings.display'),
    feedback: t('settings.feedback'),
    'delete-account': t('account.deletion.action'),
  };
  for (const [name, row] of Object.entries(pages)) {
    await openSetting(phone, row);
    await capture(name);
    await page.getByRole('button', { name: t('common.back') }).click();
  }
  await capture('settings');
});

scene('vehicles, offline', async ({ startApp, capture }) => {
  const secondVehicle = buildVehicle({
    id: SECOND_VEHICLE_ID,
    name: 'Hijet',
    plate: '横浜 480 れ 56-78',
  });
  const phone = await startApp({ records: [buildVehicle(), secondVehicle] });
  const { page, t } = phone;
  await phone.setAirplaneMode(true);
  await openSetting(phone, new RegExp(`^${t('vehicles.title')}$`));
  await page.getByRole('button', { name: 'Hijet' }).click();
  await capture('vehicle-form');
  await page.getByRole('button', { name: t('vehicles.save') }).click();
  await page.getByRole('button', { name: t('vehicles.add') }).waitFor();
  await capture('vehicles');
  await phone.restart();
  await openSetting(phone, t('syncStatus.pending', { count: 1 }));
  await capture('sync-pending');
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('account.signOut.action') }).click();
  await page.getByRole('dialog').waitFor();
  await capture('sign-out-dialog');
});

scene('a record that the server refused', async ({ startApp, capture }) => {
  const phone = await startApp();
  const { page, t } = phone;
  await phone.failRequests('/records', 'validation_failed');
  await page.getByRole('button', { name: t('home.steps.inspection.action') }).click();
  await page.getByRole('button', { name: t('inspection.allOk') }).click();
  await page.getByRole('button', { name: t('inspection.save') }).click();
  await openSetting(phone, t('syncStatus.rejected', { count: 1 }));
  await capture('sync-refused');
  await page.getByRole('button', { name: t('common.needsCorrection') }).click();
  await capture('record-refused');
});

scene('no vehicles, and feedback that failed', async ({ startApp, capture }) => {
  const phone = await startApp({
    records: [buildVehicle({ deletedAt: '2027-03-10T09:00:00+09:00' })],
  });
  const { page, t } = phone;
  await openSetting(phone, new RegExp(`^${t('vehicles.title')}$`));
  await capture('vehicles-empty');
  await page.getByRole('button', { name: t('common.back') }).click();
  await phone.failRequests('/feedback', 'network');
  await openSetting(phone, t('settings.feedback'));
  await page.getByRole('textbox', { name: t('feedback.text') }).fill('タイマーが止まりません');
  await page.getByRole('button', { name: t('feedback.send'), exact: true }).click();
  await page.getByText(t('errors.network')).waitFor();
  await capture('feedback-failed');
});
