import { generateCredentials } from '../dev/sampleData/DriverClient';
import { buildInstant, TEST_DATE } from '../dev/sampleData/recordBuilders';
import { HOUR_MS, parseInstant } from '../src/domain/dates';
import { expect, test } from './support/fixtures';
import { answerItem, getButton } from './support/locators';

async function signUp(page, { email, password }) {
  await getButton(page, 'Create an account').click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await getButton(page, 'Create account').click();
}

async function signIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await getButton(page, 'Sign in').click();
}

async function recordInspection(page) {
  await getButton(page, /^Inspection,/).click();
  await getButton(page, /^All OK/).click();
  await getButton(page, 'Save inspection').click();
}

async function recordPreRollCall(page) {
  await getButton(page, /^Pre roll call,/).click();
  await getButton(page, 'As usual').click();
  await getButton(page, 'Save roll call').click();
}

test('a new account has nothing recorded and is offered vehicle setup @acceptance-01', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await signUp(page, generateCredentials());
  await expect(page.getByRole('heading', { name: 'Vehicle setup' })).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getButton(page, /Not recorded/)).toHaveCount(4);
  await expect(getButton(page, 'Set up a vehicle')).toBeVisible();
});

test('"All OK" sets every item to OK and the verdict to Permitted @acceptance-02', async ({
  startApp,
}) => {
  const { page } = await startApp();
  await getButton(page, 'Start inspection').click();

  await getButton(page, 'All OK').click();

  await expect(page.getByRole('radio', { name: 'OK', checked: true })).toHaveCount(25);
  await expect(page.getByRole('status').getByText('Permitted', { exact: true })).toBeVisible();
});

test('a legal item at NG shows "Not permitted" on Home @acceptance-03', async ({ startApp }) => {
  const { page } = await startApp();
  await getButton(page, 'Start inspection').click();
  await getButton(page, 'All OK').click();
  await answerItem(page, 'Tire pressure', 'NG');

  await getButton(page, 'Save inspection').click();

  await expect(getButton(page, /^Inspection, Not permitted/)).toBeVisible();
});

test('a roll call saved in airplane mode reaches a second phone after reconnecting @acceptance-10', async ({
  startApp,
  openPhone,
}) => {
  const { page, driver, setAirplaneMode } = await startApp();
  await setAirplaneMode(true);
  await recordPreRollCall(page);
  await expect(getButton(page, /^Pre roll call, Recorded.*Pending sync/)).toBeVisible();

  await setAirplaneMode(false);

  await expect(getButton(page, /^Pre roll call, Recorded.*mg\/L$/)).toBeVisible();
  const secondPhone = await openPhone({ driver });
  await expect(getButton(secondPhone.page, /^Pre roll call, Recorded/)).toBeVisible();
});

test('a new driver does the routine offline, and a second phone gets it by signing in', async ({
  openPhone,
}) => {
  const credentials = generateCredentials();
  const { page, setAirplaneMode, restart } = await openPhone();
  await signUp(page, credentials);
  await page.getByRole('textbox', { name: 'Driver name' }).fill('Test Driver');
  await setAirplaneMode(true);
  await page.getByRole('textbox', { name: 'Plate number' }).fill('品川 480 り 12-34');
  await page.getByRole('textbox', { name: 'Vehicle name' }).fill('Work van');
  await getButton(page, 'Start recording').click();
  await recordInspection(page);
  await recordPreRollCall(page);
  await expect(getButton(page, /3 records pending sync/)).toBeVisible();
  await restart();
  await setAirplaneMode(false);

  const { page: secondPage } = await openPhone();
  await signIn(secondPage, { ...credentials, email: ` ${credentials.email.toUpperCase()} ` });

  await expect(getButton(secondPage, /^Inspection, Permitted/)).toBeVisible();
  await expect(getButton(secondPage, /^Pre roll call, Recorded/)).toBeVisible();
  await secondPage.getByRole('tab', { name: 'Settings' }).click();
  await expect(getButton(secondPage, /^Test Driver/)).toBeVisible();
});

test('a save appears on another open phone without a tap', async ({ startApp, openPhone }) => {
  const { page, driver } = await startApp();
  const secondPhone = await openPhone({ driver });

  await recordInspection(page);

  await expect(getButton(secondPhone.page, /^Inspection, Permitted/)).toBeVisible();
});

for (const timeZone of ['UTC', 'America/Los_Angeles']) {
  test(`an early roll call gets the Japan date on a phone set to ${timeZone}`, async ({
    startApp,
  }) => {
    const now = parseInstant(buildInstant('2027-02-01', '05:30'));
    const { page, driver } = await startApp({ now, timeZone });

    await recordPreRollCall(page);

    await expect
      .poll(() => driver.listRecords('roll_call'))
      .toMatchObject([{ data: { date: '2027-02-01' } }]);
  });
}

test('a phone that is an hour fast still syncs, and says that its clock is off', async ({
  startApp,
}) => {
  const { page, driver } = await startApp({ clockErrorMs: HOUR_MS });

  await recordInspection(page);

  await expect(page.getByRole('alert').getByText('This phone’s clock is off')).toBeVisible();
  await expect
    .poll(() => driver.listRecords('inspection'))
    .toMatchObject([{ data: { date: TEST_DATE } }]);
});

test('saving an incomplete inspection scrolls to the unanswered item', async ({ startApp }) => {
  const { page } = await startApp();
  await getButton(page, 'Start inspection').click();
  await answerItem(page, 'License and vehicle papers', 'OK');

  await getButton(page, 'Save inspection').click();

  await expect(page.getByText('Answer this legal item').first()).toBeInViewport();
});
