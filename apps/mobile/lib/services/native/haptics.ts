import * as ExpoHaptics from 'expo-haptics';

import type { Haptics } from '../types';

// A phone without a vibration motor rejects these calls, which changes nothing for the user.
function ignoreFailure() {}

export const haptics: Haptics = {
  playTap() {
    ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light).catch(ignoreFailure);
  },
  playSuccess() {
    ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success).catch(
      ignoreFailure,
    );
  },
};
