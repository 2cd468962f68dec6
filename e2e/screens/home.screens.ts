import { buildDemoRecords } from '../../dev/sampleData/demoRecords';
import {
  buildInspection,
  buildInstant,
  buildRollCall,
  buildVehicle,
  buildWorkReport,
  TEST_DATE,
} from '../../dev/sampleData/recordBuilders';
import { HOUR_MS, parseInstant } from '../../src/domain/dates';
import { scene } from '../support/scene';

scene('morning', async ({ startApp, capture }) => {
  const { page, t, setAirplaneMode } = await startApp({ records: buildDemoRecords(TEST_DATE) });
  await capture('morning');
  await setAirplaneMode(true);
  await page.getByRole('button', { name: t('home.steps.inspection.action') }).click();
  await page.getByRole('button', { name: t('inspection.allOk') }).click();
  await page.getByRole('button', { name: t('inspection.save') }).click();
  await page.getByText(t('common.pendingSync'), { exact: true }).first().waitFor();
  await capture('offline-pending');
  await page.getByRole('button', { name: t('home.switchVehicle', { plate: '' }).trim() }).click();
  await capture('vehicle-switcher');
});

scene('complete day', async ({ startApp, capture }) => {
  const records = [
    buildVehicle(),
    buildInspection(),
    buildRollCall(),
    buildWorkReport(),
    buildRollCall({ phase: 'post' }),
  ];
  await startApp({ records, now: parseInstant(buildInstant(TEST_DATE, '18:30')) });
  await capture('complete');
});

scene('forgotten report', async ({ startApp, capture }) => {
  await startApp({ records: [buildVehicle(), buildRollCall({ date: '2027-03-12' })] });
  await capture('incomplete-day');
});

scene('night shift with a wrong clock', async ({ startApp, capture }) => {
  const at = buildInstant(TEST_DATE, '22:00');
  const records = [buildVehicle(), buildInspection(), buildRollCall({ at, fatigue: 4 })];
  await startApp({ records, now: parseInstant(at) + 4 * HOUR_MS, clockErrorMs: HOUR_MS });
  await capture('night-shift');
});

scene('new account', async ({ startApp, capture }) => {
  const { page, t } = await startApp({ records: [], profile: { displayName: '' } });
  await page.getByRole('heading', { name: t('vehicles.setup.title') }).waitFor();
  await capture('vehicle-setup');
  await page.getByRole('button', { name: t('common.back') }).click();
  await capture('no-vehicle');
});

for (const [name, failure] of [
  ['first-pull-loading', 'pending'],
  ['first-pull-failed', 'network'],
]) {
  scene(name, async ({ createDriver, openPhone, capture }) => {
    const { email, password } = await createDriver();
    const { page, t, failRequests } = await openPhone();
    await failRequests('/sync', failure);
    await page.getByRole('textbox', { name: t('auth.email') }).fill(email);
    await page.getByRole('textbox', { name: t('auth.password') }).fill(password);
    await page.getByRole('button', { name: t('auth.signIn'), exact: true }).click();
    await page.getByRole('tablist').waitFor();
    await capture(name);
  });
}
