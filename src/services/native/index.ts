import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../types';

import { camera } from './camera/camera';
import { device } from './device';
import { haptics } from './haptics';
import { captureKeys } from './keys/captureKeys';
import { speechInput } from './speech/speechInput';

export const nativeServices: Services = {
  camera,
  speechInput,
  captureKeys,
  haptics,
  storage: AsyncStorage,
  clock: { getDate: () => new Date() },
  device,
};
