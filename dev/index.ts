import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { deviceServices } from '@/services/device/deviceServices';
import type { Services } from '@/services/services';

import { browserScanner } from './browserScanner';
import { ignoreRetargetedClicks } from './ignoreRetargetedClicks';

/** Replaces the device features that the browser preview lacks. */
const browserStandIns: Partial<Services> = {
  scanner: browserScanner,
  playHaptic: () => undefined,
  setKeepAwake: () => undefined,
};

const services: Services = {
  ...deviceServices,
  ...(Platform.OS === 'web' ? browserStandIns : {}),
};

if (Platform.OS === 'web') ignoreRetargetedClicks();

registerRootComponent(() => createElement(App, { services }));
