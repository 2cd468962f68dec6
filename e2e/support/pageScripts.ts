import type { AxiosAdapter } from 'axios';

import type { BrowserServices } from '../../dev/standIns/browser/createBrowserServices';

// These functions run in the page, so they can use no import and no outer variable.

export interface DeviceState {
  token: string;
  storageRows: [string, string][];
}

interface LaunchOptions {
  /** Written at the first launch. */
  deviceState: DeviceState | null;
  /** How far the phone's clock is ahead of the server's. */
  clockErrorMs: number;
}

/** Prepares the stand-ins at the moment when the preview publishes them, before it renders. */
export function prepareLaunch({ deviceState, clockErrorMs }: LaunchOptions): void {
  function restoreDeviceState(services: BrowserServices): void {
    if (deviceState && !localStorage.getItem('hasLaunched')) {
      localStorage.setItem('hasLaunched', 'true');
      void services.tokenStore.setToken(deviceState.token);
      void services.storage.multiSet(deviceState.storageRows);
    }
  }

  // The server's clock cannot follow the test's, and the difference would show the clock banner.
  function alignServerTime(services: BrowserServices): void {
    const sendRequest = services.httpAdapter as AxiosAdapter;
    services.httpAdapter = async (config) => {
      const response = await sendRequest(config);
      if (config.url?.startsWith('/sync') && response.status === 200) {
        const serverTime = new Date(Date.now() - clockErrorMs).toISOString();
        response.data = response.data.replace(
          /"serverTime":"[^"]*"/,
          `"serverTime":"${serverTime}"`,
        );
      }
      return response;
    };
  }

  Object.defineProperty(window, 'keirokuPreview', {
    configurable: true,
    set(services: BrowserServices) {
      Object.defineProperty(window, 'keirokuPreview', { value: services });
      restoreDeviceState(services);
      alignServerTime(services);
      services.network.setOnline(localStorage.getItem('isInAirplaneMode') !== 'true');
    },
  });
}

/** Chromium's offline emulation resets `navigator.onLine` on a reload, so the state is stored. */
export function reportAirplaneMode(isEnabled: boolean): void {
  localStorage.setItem('isInAirplaneMode', String(isEnabled));
  window.keirokuPreview.network.setOnline(!isEnabled);
}

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/** Scales each Text and TextInput as a phone does. react-native-web ignores the system's scale. */
export function scaleText(fontScale: number): void {
  /** The scaling props reach no DOM attribute, so they are read from React's tree. */
  function getScale(element: Element): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return Math.min(fontScale, maxFontSizeMultiplier);
      }
    }
    return fontScale;
  }

  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`[data-font-size] {
    font-size: attr(data-font-size px) !important;
    line-height: attr(data-line-height px, normal) !important;
  }`);

  function updateElements(): void {
    document.adoptedStyleSheets = [];
    const selector = 'body [dir], body [dir] span, input, textarea';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = getScale(element);
      element.dataset.fontSize = String(parseFloat(fontSize) * scale);
      element.dataset.lineHeight = String(parseFloat(lineHeight) * scale);
    }
    document.adoptedStyleSheets = [sheet];
  }

  new MutationObserver(updateElements).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}
