import { act, fireEvent, screen } from '@testing-library/react-native';

import type { WorkReport } from '../../src/domain/records/recordTypes';
import { getButton } from './getButton';
import type { renderApp } from './renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

/** Longer than the timer's double-tap lock, and long enough for a save to reach the fake API. */
const SETTLE_MS = 600;

export async function pressButton({ advanceTime }: App, name: string | RegExp): Promise<void> {
  await fireEvent.press(getButton(name));
  await advanceTime(0);
  await advanceTime(SETTLE_MS);
}

export function openReport(app: App): Promise<void> {
  return pressButton(app, /^Work report,/);
}

export function enterText(label: string, text: string): Promise<void> {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens the date or time field whose name starts with `label`, and picks `epochMs`. */
export async function pickDateTime(app: App, label: string, epochMs: number): Promise<void> {
  await pressButton(app, new RegExp(`^${label},`));
  await act(async () => app.services.DatePicker.getOpenPicker().onConfirm(epochMs));
}

/** The server's reports, ascending by date. */
export async function listReports({ driver }: App): Promise<WorkReport[]> {
  const reports = (await driver.listRecords('work_report')).map(({ data }) => data);
  return reports.sort((first, second) => first.date.localeCompare(second.date));
}
