import {
  buildInspection,
  buildInspectionItems,
  buildRollCall,
  buildVehicle,
} from '../../dev/sampleData/recordBuilders';
import { scene } from '../support/scene';

scene('inspection', async ({ startApp, capture }) => {
  const items = buildInspectionItems({
    code: 'mirrors_and_glass',
    result: 'ng',
    note: '左ミラーに小傷',
  });
  const { page, t } = await startApp({
    records: [buildVehicle(), buildInspection({ date: '2027-03-13', items })],
  });
  await page.getByRole('button', { name: t('home.steps.inspection.action') }).click();
  await capture('inspection-empty');
  await page.getByRole('button', { name: t('inspection.save') }).click();
  await capture('inspection-blocked');
  await page.getByRole('button', { name: t('inspection.allOk') }).click();
  await page
    .getByRole('radio', { name: t('inspection.results.ng') })
    .nth(1)
    .click();
  await page
    .getByRole('radio', { name: t('inspection.results.na') })
    .first()
    .click();
  await capture('inspection-not-permitted');
  await page.getByRole('button', { name: t('inspection.save') }).click();
  await capture('inspection-not-applicable-dialog');
  await page.getByRole('button', { name: t('inspection.notApplicable.confirm') }).click();
  await page.getByText(t('home.repair.prompt')).waitFor();
  await capture('home-not-permitted');
});

scene('pre roll call', async ({ startApp, capture }) => {
  const { page, t } = await startApp({ records: [buildVehicle(), buildInspection()] });
  await page.getByRole('button', { name: t('home.steps.preRollCall.action') }).click();
  await page.getByRole('button', { name: t('rollCall.save') }).click();
  await capture('roll-call-blocked');
  await page.getByRole('button', { name: t('rollCall.usual') }).click();
  await page.getByRole('radio', { name: '4' }).click();
  await page
    .getByRole('button', { name: t('common.increase', { label: t('rollCall.sleepHours') }) })
    .click();
  await capture('roll-call-flagged');
  await page.getByRole('button', { name: t('common.back') }).click();
  await capture('discard-dialog');
  await page.getByRole('button', { name: t('common.discard.cancel') }).click();
  await page.getByRole('button', { name: t('rollCall.methods.self') }).click();
  // The dropdown library gives no way to name its modal.
  await capture('roll-call-method', { knownViolations: ['aria-dialog-name'] });
});

scene('saved post roll call', async ({ startApp, capture }) => {
  const rollCall = buildRollCall({ phase: 'post', detectorUsed: false, alcoholMgL: null });
  const { page, t } = await startApp({ records: [buildVehicle(), rollCall] });
  await page.getByRole('button', { name: t('home.noDetector') }).click();
  await capture('roll-call-saved');
  await page.getByRole('button', { name: t('recordForm.delete.action') }).click();
  await capture('retention-dialog');
});
