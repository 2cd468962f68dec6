import { renderApp } from './renderApp';

type AccidentForm = Awaited<ReturnType<typeof renderApp>> & {
  /** Selects each of the named options. */
  choose: (...names: string[]) => Promise<void>;
  /** Answers the required fields of a minor accident, and saves. */
  saveMinorAccident: () => Promise<void>;
};

/** Renders the app and opens a new accident from Home. */
export async function openAccidentForm(): Promise<AccidentForm> {
  const app = await renderApp();

  async function choose(...names: string[]): Promise<void> {
    for (const name of names) await app.press(name, 'radio');
  }

  async function saveMinorAccident(): Promise<void> {
    await choose('Car park', 'Hit an object', 'Minor');
    await app.press('Save accident');
  }

  await app.press(app.t('home.shortcuts.accident'));
  return { ...app, choose, saveMinorAccident };
}
