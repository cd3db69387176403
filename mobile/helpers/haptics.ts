import * as Haptics from 'expo-haptics';

// A phone with no vibration motor rejects the call, which is no reason to fail the tap.
function ignore(): void {}

export const haptics = {
  tick: (): void => void Haptics.selectionAsync().catch(ignore),
  success: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  refusal: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignore),
};
