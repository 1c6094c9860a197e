import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { HapticKind, Services } from '../services';
import { cameraScanner } from './cameraScanner';
import { deviceReferenceLoader } from './deviceReferenceLoader';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const deviceServices: Services = {
  storage: {
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: (key) => AsyncStorage.removeItem(key),
  },
  scanner: cameraScanner,
  referenceLoader: deviceReferenceLoader,
  getTime: () => Date.now(),
  getRandomValue: () => Math.random(),
  playHaptic(kind) {
    HAPTIC_EFFECTS[kind]().catch((error) => console.warn(`playHaptic(${kind}) failed.`, error));
  },
  setKeepAwake(isEnabled) {
    const request = isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake();
    request.catch((error) => console.warn(`setKeepAwake(${isEnabled}) failed.`, error));
  },
};
