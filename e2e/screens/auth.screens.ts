import { scene } from '../support/scene';

scene('sign-in', async ({ openPhone, capture }) => {
  const { page, t } = await openPhone();
  await capture('sign-in');
  await page.getByRole('textbox', { name: t('auth.email') }).fill('nobody@example.com');
  await page.getByRole('textbox', { name: t('auth.password') }).fill('not the password');
  await page.getByRole('button', { name: t('auth.signIn'), exact: true }).click();
  await page.getByText(t('errors.invalid_credentials')).waitFor();
  await capture('sign-in-refused');
  await page.getByRole('button', { name: t('auth.forgotPassword') }).click();
  await capture('reset-request');
  await page.getByRole('button', { name: t('passwordReset.send') }).click();
  await page.getByText(t('passwordReset.sent')).waitFor();
  await capture('reset-confirm');
});

scene('sign-up', async ({ openPhone, capture }) => {
  const { page, t, failRequests } = await openPhone();
  await page.getByRole('button', { name: t('auth.createAccount') }).click();
  await page.getByRole('textbox', { name: t('auth.email') }).fill('driver@example');
  await page.getByRole('textbox', { name: t('auth.password') }).fill('short');
  await page.getByRole('button', { name: t('auth.signUp.submit') }).click();
  await capture('sign-up-invalid');
  await failRequests('/auth', 'rate_limited');
  await page.getByRole('textbox', { name: t('auth.email') }).fill('driver@example.com');
  await page.getByRole('textbox', { name: t('auth.password') }).fill('long enough');
  await page.getByRole('button', { name: t('auth.signUp.submit') }).click();
  await page.getByText(t('errors.rate_limited')).waitFor();
  await capture('sign-up-throttled');
});
