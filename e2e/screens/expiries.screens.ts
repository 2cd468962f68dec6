import { buildExpiryItem, buildVehicle } from '../../dev/sampleData/recordBuilders';
import { openSetting } from '../support/openSetting';
import { scene } from '../support/scene';

scene('first expiry', async ({ startApp, capture }) => {
  const phone = await startApp();
  const { page, t } = phone;
  await openSetting(phone, t('settings.expiries'));
  await capture('empty');

  await page.getByRole('button', { name: t('expiries.kinds.vehicle_inspection') }).click();
  await page.getByRole('button', { name: t('expiries.save') }).click();
  await capture('form-error');
});

scene('renewal', async ({ startApp, capture }) => {
  const phone = await startApp({
    records: [
      buildVehicle(),
      buildExpiryItem({ dueDate: '2027-04-26' }),
      buildExpiryItem({
        kind: 'insurance',
        dueDate: '2027-10-01',
        note: '任意保険（対人・対物無制限）',
      }),
      buildExpiryItem({ kind: 'license', dueDate: '2029-07-12' }),
      buildExpiryItem({ kind: 'safety_training', dueDate: '2027-03-10' }),
    ],
  });
  const { page, t } = phone;
  const inspectionRow = page.getByRole('button', { name: t('expiries.kinds.vehicle_inspection') });
  await inspectionRow.scrollIntoViewIfNeeded();
  await capture('home-warnings');

  await openSetting(phone, t('settings.expiries'));
  await capture('list');

  await inspectionRow.click();
  await capture('form');

  await page.getByRole('button', { name: t('expiries.renewal.action') }).click();
  await capture('renewed');

  await phone.setAirplaneMode(true);
  await page.getByRole('button', { name: t('expiries.save') }).click();
  await capture('pending');
});
