import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { generateCredentials, type Credentials } from '../dev/sampleData/DriverClient';
import { combineDateAndTime } from '../src/domain/dates';
import { expect, test } from './support/fixtures';
import { clickButtons, getButton, getField } from './support/locators';
import type { Phone } from './support/Phone';
import { addPhotos } from './support/photos';

const MONDAY = '2027-03-15';
const TUESDAY = '2027-03-16';
const WEDNESDAY = '2027-03-17';
const THURSDAY = '2027-03-18';
const FRIDAY = '2027-03-19';
const SATURDAY = '2027-03-20';
const SUNDAY = '2027-03-21';

const MAIN_VEHICLE = { ナンバー: '品川 480 り 12-34', 車両の呼び名: 'エブリイ' };
const SECOND_VEHICLE = { ナンバー: '品川 480 れ 56-78', 車両の呼び名: 'ハイゼット' };
const ROUTE = { 主な経過地点: '芝浦 → 港南 → 大井' };
const LOCATIONS = { 開始地点: '芝浦営業所', 終了地点: '芝浦営業所' };

async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await getField(page, name).fill(text);
  }
}

function fillCredentials(page: Page, { email, password }: Credentials) {
  return fillFields(page, { メールアドレス: email, パスワード: password });
}

/** Moves the clock of the running app forward, so Home has to follow the date by itself. */
async function advanceClock(phone: Phone, date: string, time: string) {
  const now = await phone.page.evaluate(() => Date.now());
  await phone.advanceTime(combineDateAndTime(date, time) - now);
}

async function selectVehicle(page: Page, name: string) {
  await clickButtons(page, /^車両を切り替える/);
  await page.getByRole('radio', { name }).click();
}

async function recordDeparture(page: Page) {
  await clickButtons(page, '日常点検へ', 'すべて良好', '点検を保存');
  await clickButtons(page, '業務前点呼へ', 'いつもどおり', '点呼を保存');
  await expect(getButton(page, /^業務前点呼, 記録済み/)).toBeVisible();
}

async function startDrive(page: Page) {
  await clickButtons(page, '運転開始');
  await expect(getButton(page, '休憩開始')).toBeVisible();
}

async function recordReport(page: Page, textsByLabel: Record<string, string>) {
  await clickButtons(page, /^業務記録, /);
  await fillFields(page, { ...ROUTE, ...textsByLabel });
  await clickButtons(page, '業務記録を保存');
}

async function recordPostRollCall(page: Page) {
  await clickButtons(page, /^業務後点呼, /, 'いつもどおり', '点呼を保存');
  await expect(getButton(page, '点呼を保存')).toBeHidden();
}

async function exportCsvRows(page: Page): Promise<Record<string, string>[][]> {
  await page.getByRole('radio', { name: 'CSV' }).click();
  const download = page.waitForEvent('download');
  await clickButtons(page, 'CSV を書き出す');
  const files = unzipSync(await readFile(await (await download).path()));
  return Object.values(files).map(
    (bytes) => Papa.parse<Record<string, string>>(strFromU8(bytes), { header: true }).data,
  );
}

test('a new driver records a week, changes phones and passes an audit', async ({ openPhone }) => {
  const credentials = generateCredentials();
  const phone = await openPhone({ language: 'ja', now: combineDateAndTime(MONDAY, '07:30') });
  let { page } = phone;

  await test.step('Monday: sign up and record an ordinary day', async () => {
    await clickButtons(page, 'アカウントを作成');
    await fillCredentials(page, credentials);
    await clickButtons(page, '登録してはじめる');
    await fillFields(page, {
      運転者の氏名: 'デモ ドライバー',
      ...MAIN_VEHICLE,
      現在のメーター: '52,000',
    });
    await clickButtons(page, '記録をはじめる');
    await recordDeparture(page);
    await startDrive(page);
    await advanceClock(phone, MONDAY, '11:00');
    await clickButtons(page, /^業務記録, /, '燃料代を追加');
    await fillFields(page, { 終了メーター: '52100', 売上: '１８，０００', 燃料代: '3000円' });
    await fillFields(page, { ...ROUTE, ...LOCATIONS });
    await clickButtons(page, '業務記録を保存');
    await recordPostRollCall(page);

    await expect(page.getByText('記録がすべてそろいました')).toBeVisible();
  });

  await test.step('Tuesday: a night shift in a second vehicle stays on its work date', async () => {
    await advanceClock(phone, TUESDAY, '22:00');
    await clickButtons(page, /^車両を切り替える/, '車両を管理', '車両を追加');
    await fillFields(page, { ...SECOND_VEHICLE, 現在のメーター: '8000' });
    await clickButtons(page, '車両を保存', '戻る');
    await selectVehicle(page, SECOND_VEHICLE.車両の呼び名);
    await recordDeparture(page);
    await startDrive(page);
    await advanceClock(phone, WEDNESDAY, '01:40');

    await expect(page.getByText(/3月16日.*の業務を表示しています/)).toBeVisible();
    await expect(page.getByText('そろそろ休憩を')).toBeVisible();

    await recordReport(page, { 終了メーター: '8150', 売上: '22000', ...LOCATIONS });
    await recordPostRollCall(page);
  });

  await test.step('Thursday: a day with no signal survives a restart', async () => {
    await advanceClock(phone, THURSDAY, '08:00');
    await phone.setAirplaneMode(true);
    await selectVehicle(page, MAIN_VEHICLE.車両の呼び名);
    await recordDeparture(page);
    await phone.restart(combineDateAndTime(THURSDAY, '17:00'));
    await recordReport(page, { 終了メーター: '52220', 売上: '17000' });
    await recordPostRollCall(page);
    await expect(getButton(page, /同期待ちの記録が4件/)).toBeVisible();

    await phone.setAirplaneMode(false);

    await expect(getButton(page, /同期待ち/)).toHaveCount(0);
  });

  await test.step('Friday: an accident with a photo, and no work report', async () => {
    await advanceClock(phone, FRIDAY, '08:00');
    await recordDeparture(page);
    await advanceClock(phone, FRIDAY, '14:00');
    await clickButtons(page, '事故の記録');
    await addPhotos(phone, 1);
    for (const name of ['駐車場', '塀・電柱などに接触', '軽微']) {
      await page.getByRole('radio', { name }).click();
    }
    await clickButtons(page, '事故の記録を保存');
    await recordPostRollCall(page);
  });

  await test.step('Saturday: a timer left running gets its end on Sunday', async () => {
    await advanceClock(phone, SATURDAY, '08:00');
    await recordDeparture(page);
    await startDrive(page);
    await advanceClock(phone, SATURDAY, '11:30');
    await recordPostRollCall(page);
    await advanceClock(phone, SUNDAY, '10:00');
    await expect(page.getByText('タイマーが動いたままです')).toBeVisible();

    await clickButtons(page, '終了時刻を入力');
    await expect(getButton(page, /^終了: 時刻/)).toContainText('11:30');
    await clickButtons(page, /^保存$/);

    await expect(page.getByText('タイマーが動いたままです')).toBeHidden();
    await expect(getButton(page, /同期待ち/)).toHaveCount(0);
  });

  await test.step('Sunday: a new phone gets the records and the photo', async () => {
    await page.close();
    ({ page } = await openPhone({ language: 'ja', now: combineDateAndTime(SUNDAY, '15:00') }));
    await fillCredentials(page, credentials);
    await clickButtons(page, 'ログイン');
    await page.getByRole('tab', { name: '記録' }).click();
    await expect(page.getByText('20件')).toBeVisible();

    await clickButtons(page, /^事故記録, /);

    await expect(getButton(page, /^写真1, /).locator('img')).toBeVisible();
    await clickButtons(page, '戻る');
  });

  await test.step('The record check leads to each omission', async () => {
    await page.getByRole('tab', { name: 'ホーム' }).click();
    await clickButtons(page, '記録もれ確認');
    await expect(page.getByText('2日分に記録もれがあります')).toBeVisible();

    await clickButtons(page, /^業務記録, 未記録/);
    await fillFields(page, { 終了メーター: '52300', 売上: '16000', ...ROUTE });
    await clickButtons(page, '業務記録を保存', /^業務記録, 未完了/);
    await clickButtons(page, '52,300 kmから開始する');
    await fillFields(page, { 終了メーター: '52390', 売上: '15000', ...ROUTE });
    await clickButtons(page, '業務記録を保存', /^事故記録, /);
    await fillFields(page, {
      '相手方（当事者）': 'なし',
      事故の原因: '後方の確認不足',
      再発防止対策: '降りて確認する',
    });
    await clickButtons(page, '事故の記録を保存');

    await expect(page.getByText('記録もれはありません')).toBeVisible();
    await clickButtons(page, '戻る');
  });

  await test.step('The export has every record', async () => {
    await clickButtons(page, '書き出し');

    const [inspections, rollCalls, reports, accidents] = await exportCsvRows(page);

    expect([inspections?.length, rollCalls?.length, accidents?.length]).toEqual([5, 10, 1]);
    expect(reports?.map((row) => [row['日付'], row['走行距離 (km)']])).toEqual([
      [MONDAY, '100'],
      [TUESDAY, '150'],
      [THURSDAY, '120'],
      [FRIDAY, '80'],
      [SATURDAY, '90'],
    ]);
    await clickButtons(page, '戻る');
  });

  await test.step("The month's total is sales less expenses", async () => {
    await page.getByRole('tab', { name: '集計' }).click();

    await expect(page.getByTestId('net-income')).toHaveText('¥85,000');
  });
});
