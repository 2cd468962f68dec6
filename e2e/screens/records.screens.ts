import { buildCompleteDays } from '../../dev/sampleData/completeDay';
import {
  buildAccident,
  buildInspection,
  buildInspectionItems,
  buildInstant,
  buildRollCall,
  buildVehicle,
  buildWorkReport,
  SECOND_VEHICLE_ID,
} from '../../dev/sampleData/recordBuilders';
import { scene } from '../support/scene';

const MARKED_RECORDS = [
  buildInspection({ items: buildInspectionItems({ code: 'brake_pedal', result: 'ng' }) }),
  buildRollCall({ fatigue: 4 }),
  buildWorkReport({ endMeter: null }),
  buildAccident({
    occurredAt: buildInstant('2027-03-14', '14:20'),
    severity: 'serious',
    injuredCount: 1,
    damage: '前部バンパーの破損',
  }),
];

scene('list', async ({ startApp, capture }) => {
  const { page, t, setAirplaneMode } = await startApp({
    records: [buildVehicle(), ...MARKED_RECORDS, ...buildCompleteDays(2)],
  });
  await page.getByRole('tab', { name: t('common.tabs.records') }).click();
  await setAirplaneMode(true);
  await page
    .getByRole('button', { name: t('rollCall.phases.pre') })
    .first()
    .click();
  await page.getByRole('button', { name: t('rollCall.save') }).click();
  await page.getByText(t('common.pendingSync'), { exact: true }).last().waitFor();
  await page.clock.fastForward(5000);
  await capture('list');

  await page.getByRole('button', { name: t('records.add.title') }).click();
  await capture('add');
});

scene('calendar', async ({ startApp, capture }) => {
  const { page, t } = await startApp({
    records: [buildVehicle(), ...MARKED_RECORDS, ...buildCompleteDays(12)],
  });
  await page.getByRole('tab', { name: t('common.tabs.records') }).click();
  await page.getByRole('radio', { name: t('records.views.calendar') }).click();
  await capture('calendar');

  await page.getByRole('button', { name: t('common.previousMonth') }).click();
  await capture('calendar-empty-day');
});

scene('several vehicles', async ({ startApp, capture }) => {
  const secondVehicle = buildVehicle({ id: SECOND_VEHICLE_ID, name: 'ハイゼットカーゴ（代車）' });
  const { page, t } = await startApp({
    records: [
      buildVehicle(),
      secondVehicle,
      ...buildCompleteDays(1),
      buildInspection({ vehicleId: SECOND_VEHICLE_ID }),
    ],
  });
  await page.getByRole('tab', { name: t('common.tabs.records') }).click();
  await capture('vehicles');

  await page.getByRole('radio', { name: t('records.types.accident') }).click();
  await capture('no-matches');

  await page.getByRole('button', { name: t('records.add.title') }).click();
  await capture('vehicles-add');
});

scene('no records', async ({ startApp, capture }) => {
  const { page, t } = await startApp();
  await page.getByRole('tab', { name: t('common.tabs.records') }).click();
  await capture('empty');
});

scene('first pull', async ({ createDriver, openPhone, capture }) => {
  const { email, password } = await createDriver();
  const { page, t, failRequests, setAirplaneMode } = await openPhone();
  await failRequests('/sync', 'pending');
  await page.getByRole('textbox', { name: t('auth.email') }).fill(email);
  await page.getByLabel(t('auth.password'), { exact: true }).fill(password);
  await page.getByRole('button', { name: t('auth.signIn'), exact: true }).click();
  await page.getByRole('tab', { name: t('common.tabs.records') }).click();
  await capture('loading');

  await setAirplaneMode(true);
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await capture('load-failed');
});
