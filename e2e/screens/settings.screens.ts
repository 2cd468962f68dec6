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
