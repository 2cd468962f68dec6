import { createAppStore } from '../../src/redux/store';
import { signIn, startApp, stopApp } from '../../src/redux/thunks/session';
import { syncNow } from '../../src/redux/thunks/sync';
import type { Services } from '../../src/services/Services';
import type { Credentials } from '../sampleData/DriverClient';

/** Runs the app's data layer without a UI, which leaves `services` signed in and synced. */
export async function signInDevice(
  services: Services,
  { email, password }: Credentials,
): Promise<void> {
  const store = createAppStore(services);
  await store.dispatch(startApp());
  await store.dispatch(signIn({ email, password }));
  await store.dispatch(syncNow());
  await store.dispatch(stopApp());
}
