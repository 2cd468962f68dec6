import { buildInspection, buildVehicle } from '../dev/sampleData/recordBuilders';
import { expect, test } from './support/fixtures';

test('a driver resets the password with the mailed code', async ({
  createDriver,
  openPhone,
  waitForMail,
}) => {
  const driver = await createDriver();
  const { page } = await openPhone();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(driver.email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  const [code] = (await waitForMail(driver.email)).text.match(/\d{8}/);

  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('textbox', { name: 'New password' }).fill('a new password');
  await page.getByRole('button', { name: 'Change password' }).click();

  await expect(page.getByRole('button', { name: 'Start inspection' })).toBeVisible();
});

test('the reset mail is in the language of the app', async ({
  createDriver,
  openPhone,
  waitForMail,
}) => {
  const driver = await createDriver();
  const { page, t } = await openPhone({ language: 'ja' });
  await page.getByRole('button', { name: t('auth.forgotPassword') }).click();
  await page.getByRole('textbox', { name: t('auth.email') }).fill(driver.email);

  await page.getByRole('button', { name: t('passwordReset.send') }).click();

  expect((await waitForMail(driver.email)).text).toContain('パスワード');
});

test.describe('account deletion', () => {
  const records = [buildVehicle(), buildInspection()];

  async function deleteAccount(page, password) {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Delete account' }).click();
    await page.getByRole('textbox', { name: 'Password' }).fill(password);
    await page.getByRole('button', { name: 'Delete account' }).click();
    await page.getByRole('button', { name: 'Delete for good' }).click();
  }

  test('removes the records from the server', async ({ startApp, backend }) => {
    const { page, driver } = await startApp({ records });

    await deleteAccount(page, driver.password);

    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(
      await backend.query('SELECT id FROM records WHERE user_id = $1', [driver.user.id]),
    ).toEqual([]);
  });

  test('signs the other phone out', async ({ startApp, openPhone }) => {
    const { page, driver } = await startApp({ records });
    const secondPhone = await openPhone({ driver });

    await deleteAccount(page, driver.password);

    await expect(secondPhone.page.getByText('This account has been deleted.')).toBeVisible();
  });

  test('is refused with a wrong password, and removes nothing', async ({ startApp }) => {
    const { page, driver } = await startApp({ records });

    await deleteAccount(page, 'not the password');

    await expect(page.getByText('The password is incorrect.')).toBeVisible();
    expect(await driver.listRecords('inspection')).toHaveLength(1);
  });
});
