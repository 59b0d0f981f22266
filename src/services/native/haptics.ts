import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Vibration } from 'react-native';

import type { HapticsService, VibrationPattern } from '../types';

/** iOS always vibrates for this long, whatever the argument. */
const LONG_VIBRATION_MS = 400;

/** One pulse, two pulses, three pulses and one long vibration, distinguishable without looking. */
const VIBRATIONS: Record<VibrationPattern, () => unknown> = {
  // The lighter styles are barely perceptible on Android.
  confirmation: () => impactAsync(ImpactFeedbackStyle.Heavy),
  budgetWarning: () => notificationAsync(NotificationFeedbackType.Warning),
  refusal: () => notificationAsync(NotificationFeedbackType.Error),
  budgetOver: () => Vibration.vibrate(LONG_VIBRATION_MS),
};

export const haptics: HapticsService = {
  vibrate(pattern) {
    VIBRATIONS[pattern]();
  },
};
