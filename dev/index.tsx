import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '../App';
import { openWebSocket } from '../src/services/device/openWebSocket';
import { createFakeApi } from './fakeApi/createFakeApi';
import { seedDemoData } from './sampleData/seedDemoData';
import {
  createBrowserServices,
  type BrowserServices,
} from './standIns/browser/createBrowserServices';
import { FakeApiPanel } from './standIns/browser/FakeApiPanel';
import { NotificationBanner } from './standIns/browser/NotificationBanner';
import { openIndexedDbTable } from './standIns/browser/openIndexedDbTable';
import { createMemoryTable } from './standIns/Table';

const MAX_PHONE_WIDTH_PX = 600;

function renderApp(services: BrowserServices, controls?: ReactNode): void {
  window.keirokuPreview = services;
  document.documentElement.lang = services.systemSettings.languageCode === 'ja' ? 'ja' : 'en';
  registerRootComponent(() => (
    <>
      <App services={services} />
      <NotificationBanner notifications={services.notifications} />
      {controls}
    </>
  ));
}

async function startWithServer(): Promise<void> {
  const apiAddress = process.env.EXPO_PUBLIC_API_URL;
  if (!apiAddress) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. Start the preview with `npm run dev`.');
  }
  const apiUrl = new URL(apiAddress, window.location.href).href.replace(/\/$/, '');
  const connection = { apiUrl, httpAdapter: 'xhr', openSocket: openWebSocket };
  renderApp(await createBrowserServices(connection, openIndexedDbTable));
}

/** A reload resets the fake API, so the phone's state is not persisted either. */
async function startWithFakeApi(): Promise<void> {
  const api = createFakeApi();
  await seedDemoData(api);
  const { apiUrl, httpAdapter, openSocket } = api;
  const services = await createBrowserServices({ apiUrl, httpAdapter, openSocket }, async () =>
    createMemoryTable(),
  );
  renderApp(services, <FakeApiPanel api={api} />);
}

if (window.innerWidth > MAX_PHONE_WIDTH_PX) {
  // In a frame, modals and `useWindowDimensions` get the size of a phone too.
  registerRootComponent(() => (
    <main className="desktop">
      <iframe title="Keiroku" src={window.location.href} />
    </main>
  ));
} else if (process.env.EXPO_PUBLIC_USE_FAKE_API === '1') {
  void startWithFakeApi();
} else {
  void startWithServer();
}
