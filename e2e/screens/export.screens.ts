import { readFile } from 'node:fs/promises';

import { buildWorkDays } from '../../dev/sampleData/exportContent';
import {
  buildAccident,
  buildInstant,
  buildVehicle,
  buildWorkReport,
  SECOND_VEHICLE_ID,
} from '../../dev/sampleData/recordBuilders';
import { scene } from '../support/scene';

const RECORDS = [
  buildVehicle({ name: 'エブリイ' }),
  buildVehicle({
    id: SECOND_VEHICLE_ID,
    name: 'ハイゼット',
    deletedAt: buildInstant('2027-03-14', '09:00'),
  }),
  ...buildWorkDays({ from: '2027-03-08', to: '2027-03-13' }),
];

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function openHistoryExport({ page, t }) {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await getButton(page, t('account.deletion.action')).click();
  await getButton(page, t('account.deletion.export')).click();
}

scene('form and results', async ({ startApp, capture }) => {
  const { page, t } = await startApp({ records: RECORDS });
  await getButton(page, t('home.shortcuts.export')).click();
  await page.getByRole('checkbox', { name: t('common.recordTypes.accident') }).click();
  await capture('form');

  await page.getByRole('switch').click();
  await getButton(page, t('exportRecords.submit.pdf')).click();
  await page.getByText(t('exportRecords.result.title')).waitFor();
  await capture('result-pdf');

  await getButton(page, t('exportRecords.result.change')).click();
  await page.getByRole('radio', { name: 'CSV' }).click();
  await getButton(page, t('exportRecords.submit.csv')).click();
  await page.getByText(t('exportRecords.result.title')).waitFor();
  await capture('result-csv');
});

scene('form states', async ({ startApp, capture }) => {
  const { page, t, pickDateTime, setAirplaneMode, failRequests } = await startApp({
    records: RECORDS,
  });
  await getButton(page, t('home.shortcuts.export')).click();
  await page.getByRole('radio', { name: t('exportRecords.presets.lastYear') }).click();
  await capture('no-records');

  await pickDateTime(
    page.getByRole('button', { name: `${t('exportRecords.from')},` }),
    '2022-01-01',
  );
  await capture('range-too-long');

  await page.getByRole('radio', { name: t('exportRecords.presets.thisMonth') }).click();
  await setAirplaneMode(true);
  await capture('offline');

  await setAirplaneMode(false);
  await failRequests('/sync');
  await getButton(page, t('exportRecords.submit.pdf')).click();
  await getButton(page, t('common.retry')).waitFor();
  await capture('refused');

  await failRequests('/sync', 'pending');
  await getButton(page, t('common.retry')).click();
  await capture('progress');
});

scene('many photos', async ({ createDriver, openPhone, capture }) => {
  const driver = await createDriver();
  const photoUrl = await driver.uploadPhoto(await readFile('assets/notification-icon.png'));
  await driver.putRecords([
    ...[1, 2, 3].map(() => buildAccident({ photoUrls: Array(5).fill(photoUrl) })),
    buildAccident({ photoUrls: [`/media/${crypto.randomUUID()}`] }),
  ]);
  const { page, t } = await openPhone({ driver });
  await getButton(page, t('home.shortcuts.export')).click();
  await getButton(page, t('exportRecords.submit.pdf')).click();
  await page.getByText(t('exportRecords.result.title')).waitFor();
  await capture('result-parts');
});

scene('whole history', async ({ startApp, capture }) => {
  const phone = await startApp({
    records: [
      ...RECORDS,
      buildWorkReport({ date: '2022-05-10' }),
      buildWorkReport({ date: '2025-04-10' }),
      buildWorkReport({ date: '2025-05-10' }),
    ],
  });
  const { page, t } = phone;
  await openHistoryExport(phone);

  for (const number of [1, 2]) {
    const createButton = getButton(
      page,
      t('exportRecords.history.createStep', { number, total: 2 }),
    );
    await createButton.waitFor();
    await capture(`history-step-${number}`);
    await createButton.click();
    await getButton(page, t('exportRecords.result.share')).first().click();
    if (number === 1) await capture('history-files');
    await getButton(page, t('exportRecords.result.share')).last().click();
    await getButton(page, t('exportRecords.history.next')).click();
  }
  await capture('history-done');
});

scene('whole history states', async ({ startApp, capture }) => {
  const phone = await startApp();
  const { page, t, failRequests } = phone;
  const restoreRequests = await failRequests('/sync');
  await openHistoryExport(phone);
  await getButton(page, t('common.retry')).waitFor();
  await capture('history-failed');

  await restoreRequests();
  await getButton(page, t('common.retry')).click();
  await page.getByText(t('exportRecords.history.emptyTitle')).waitFor();
  await capture('history-empty');

  await getButton(page, t('exportRecords.history.finish')).click();
  await failRequests('/sync', 'pending');
  await getButton(page, t('account.deletion.export')).click();
  await capture('history-loading');
});
