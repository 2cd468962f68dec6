import { buildCompleteDay } from '../../dev/sampleData/completeDay';
import {
  buildAccident,
  buildInspection,
  buildInstant,
  buildVehicle,
  buildWorkReport,
} from '../../dev/sampleData/recordBuilders';
import { scene } from '../support/scene';

scene('record check', async ({ startApp, capture }) => {
  const completeDates = ['02-25', '02-26', '03-01', '03-02', '03-03', '03-05', '03-08', '03-10'];
  const friday = buildCompleteDay('2027-03-12');
  const tuesday = buildCompleteDay('2027-03-09');
  const { page, t } = await startApp({
    records: [
      buildVehicle(),
      buildInspection(),
      ...completeDates.flatMap((date) => Object.values(buildCompleteDay(`2027-${date}`))),
      ...[
        friday.inspection,
        friday.preRollCall,
        buildWorkReport({ date: '2027-03-12', endMeter: null }),
      ],
      ...[tuesday.preRollCall, tuesday.postRollCall, buildWorkReport({ date: '2027-03-09' })],
      buildAccident({ occurredAt: buildInstant('2027-03-03', '14:20') }),
    ],
  });
  await page.getByRole('button', { name: t('home.shortcuts.recordCheck') }).click();
  await capture('omissions');

  await page.getByRole('button', { name: t('common.previousMonth') }).click();
  await capture('complete');

  await page.getByRole('button', { name: t('common.previousMonth') }).click();
  await capture('empty');
});
