import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function clickButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

/** Selects `result` for the checklist item `label` on an open inspection form. */
export function answerItem(page: Page, label: string, result: 'OK' | 'NG'): Promise<void> {
  return page.getByRole('radiogroup', { name: label }).getByRole('radio', { name: result }).click();
}
