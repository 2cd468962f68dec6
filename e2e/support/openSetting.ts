import type { Phone } from './Phone';

/** Goes from a tab screen to the Settings row named `name`. */
export async function openSetting({ page, t }: Phone, name: string): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('button', { name, exact: true }).click();
}
