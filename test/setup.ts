import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { configureGlobal } from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

setUpTests();
configureGlobal({ seed: 20270111 });
// The first render of a test file compiles the app, which exceeds the default timeouts.
configure({ asyncUtilTimeout: 30_000 });
jest.setTimeout(120_000);
