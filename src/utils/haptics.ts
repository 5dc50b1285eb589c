import * as Haptics from 'expo-haptics';

// A device without a motor rejects these, which is nothing to report.
const ignore = (): void => {};

export function selectionHaptic(): void {
  Haptics.selectionAsync().catch(ignore);
}

export function successHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
}
