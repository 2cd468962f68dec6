import { isAxiosError } from 'axios';

import { getJapanDate } from '../../src/domain/dates';
import { buildDemoRecords } from './demoRecords';
import { DEMO_DRIVER_NAME } from './demoWorkDays';
import { DriverClient, type ApiTarget, type Credentials } from './DriverClient';
import { buildDemoNotices, type SampleNotice } from './notices';

export const DEMO_CREDENTIALS: Credentials = {
  email: 'demo@example.com',
  password: 'keiroku-demo',
};

interface SeedTarget extends ApiTarget {
  /** Ignores a notice whose id exists. */
  publishNotice: (notice: SampleNotice) => unknown;
}

async function openDemoAccount(target: ApiTarget): Promise<DriverClient> {
  try {
    const driver = await DriverClient.signUp(target, DEMO_CREDENTIALS);
    await driver.updateProfile({ displayName: DEMO_DRIVER_NAME, businessName: 'デモ軽貨物' });
    return driver;
  } catch (error) {
    if (isAxiosError(error) && error.response?.status === 409) {
      return DriverClient.signIn(target, DEMO_CREDENTIALS);
    }
    throw error;
  }
}

/** Adds only what the demo account never had, so a repeated run keeps edits and deletions. */
export async function seedDemoData(target: SeedTarget, now = Date.now()): Promise<void> {
  const today = getJapanDate(now);
  for (const notice of buildDemoNotices(today)) {
    await target.publishNotice(notice);
  }

  const driver = await openDemoAccount(target);
  const existingKeys = new Set((await driver.pullRows()).map(({ type, id }) => `${type}/${id}`));
  await driver.putRecords(
    buildDemoRecords(today).filter(({ type, id }) => !existingKeys.has(`${type}/${id}`)),
  );
  await driver.http.post('/auth/logout');
}
