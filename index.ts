import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/infrastructure/createDeviceServices';

// The app hides the splash screen once it has loaded its storage.
void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
