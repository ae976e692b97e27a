import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../ports';

export function createDeviceHaptics(): Haptics {
  return {
    playLightImpact: () => detachEffect(impactAsync(ImpactFeedbackStyle.Light)),
    playSuccess: () => detachEffect(notificationAsync(NotificationFeedbackType.Success)),
  };
}

/** An effect only accompanies visible feedback, so neither its completion nor its failure is reported. */
function detachEffect(effect: Promise<void>): void {
  void Promise.allSettled([effect]);
}
