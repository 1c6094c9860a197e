import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { deviceServices } from '@/services/device/deviceServices';
import type { Services } from '@/services/services';

import { browserScanner } from './browserScanner';
import { ignoreRetargetedClicks } from './ignoreRetargetedClicks';
import { devReferenceLoader } from './reference/devReferenceLoader';

/** Replaces the device features that the browser preview lacks. */
const browserStandIns: Partial<Services> = {
  scanner: browserScanner,
  playHaptic: () => undefined,
  setKeepAwake: () => undefined,
};

const services: Services = {
  ...deviceServices,
  referenceLoader: devReferenceLoader,
  ...(Platform.OS === 'web' ? browserStandIns : {}),
};

if (Platform.OS === 'web') ignoreRetargetedClicks();

registerRootComponent(() => createElement(App, { services }));
