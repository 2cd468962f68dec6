import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

type AccidentForm = Awaited<ReturnType<typeof renderApp>> & {
  press: (name: string | RegExp) => Promise<void>;
  /** Selects each of the named options. */
  choose: (...names: string[]) => Promise<void>;
  /** Answers the required fields of a minor accident, and saves. */
  saveMinorAccident: () => Promise<void>;
};

/** Renders the app and opens a new accident from Home. */
export async function openAccidentForm(): Promise<AccidentForm> {
  const app = await renderApp();
  const press = (name: string | RegExp): Promise<void> =>
    app.user.press(screen.getByRole('button', { name }));

  async function choose(...names: string[]): Promise<void> {
    for (const name of names) await app.user.press(screen.getByRole('radio', { name }));
  }

  async function saveMinorAccident(): Promise<void> {
    await choose('Car park', 'Hit an object', 'Minor');
    await press('Save accident');
  }

  await press(app.t('home.shortcuts.accident'));
  return { ...app, press, choose, saveMinorAccident };
}
