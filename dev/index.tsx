import { registerRootComponent } from 'expo';

import { App } from '../App';
import { openWebSocket } from '../src/services/device/openWebSocket';
import { createBrowserServices } from './standIns/browser/createBrowserServices';
import { NotificationBanner } from './standIns/browser/NotificationBanner';
import { openIndexedDbTable } from './standIns/browser/openIndexedDbTable';

const MAX_PHONE_WIDTH_PX = 600;

async function startPreview(): Promise<void> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. Start the preview with `npm run dev`.');
  }
  const services = await createBrowserServices(
    { apiUrl, httpAdapter: 'xhr', openSocket: openWebSocket },
    openIndexedDbTable,
  );
  window.keirokuPreview = services;
  document.documentElement.lang = services.systemSettings.languageCode === 'ja' ? 'ja' : 'en';

  registerRootComponent(() => (
    <>
      <App services={services} />
      <NotificationBanner notifications={services.notifications} />
    </>
  ));
}

if (window.innerWidth > MAX_PHONE_WIDTH_PX) {
  // In a frame, modals and `useWindowDimensions` get the size of a phone too.
  registerRootComponent(() => (
    <main className="desktop">
      <iframe title="Keiroku" src={window.location.href} />
    </main>
  ));
} else {
  void startPreview();
}
