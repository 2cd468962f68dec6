import { buildRouteTemplate, buildVehicle } from '../../dev/sampleData/recordBuilders';
import type { Phone } from '../support/Phone';
import { scene } from '../support/scene';

async function openTemplates({ page, t }: Phone) {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('button', { name: t('settings.routeTemplates') }).click();
}

scene('no templates', async ({ startApp, capture }) => {
  const phone = await startApp();
  await openTemplates(phone);
  await capture('empty');
  await phone.page.getByRole('button', { name: phone.t('routeTemplates.add') }).click();
  await phone.page.getByRole('button', { name: phone.t('routeTemplates.save') }).click();
  await capture('form-errors');
});

scene('templates', async ({ startApp, capture }) => {
  const longRoute = buildRouteTemplate({
    name: '川崎・横浜 企業配（火曜と木曜の午前便、再配達あり）',
    routeText: '八潮 → 東扇島 → 鶴見 → 新子安 → みなとみらい → 本牧 → 大黒ふ頭 → 八潮',
  });
  const phone = await startApp({
    records: [buildVehicle(), buildRouteTemplate({ useCount: 3 }), longRoute],
  });
  await openTemplates(phone);
  await capture('list');
  await phone.page.getByRole('button', { name: /^港区ルート/ }).click();
  await capture('form');
});
