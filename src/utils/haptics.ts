import * as Haptics from 'expo-haptics';

export type HapticKind = 'navigation' | 'choice' | 'result';

export function playHaptic(kind: HapticKind): void {
  const feedback =
    kind === 'result'
      ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
      : Haptics.impactAsync(
          kind === 'choice' ? Haptics.ImpactFeedbackStyle.Medium : Haptics.ImpactFeedbackStyle.Light,
        );
  // A device without a haptic engine rejects the promise, which must not affect the action.
  feedback.catch(() => undefined);
}
