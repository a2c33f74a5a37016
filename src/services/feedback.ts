import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import { useConfirmationStore, type Confirmation } from '@/store/confirmation.store';
import { describeError } from '@/utils/errorMessages';
import { logError } from '@/utils/logError';

/** Shows a dialog and resolves with the user's answer. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useConfirmationStore.getState().request?.resolve(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ isOpen: true, request: { ...confirmation, resolve } }),
  );
}

function showToast(type: 'success' | 'error', message: string, durationMs: number): void {
  Toast.show({ type, text1: message, visibilityTime: durationMs });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  showToast('success', message, 2500);
}

export function showFailureToast(message: string): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(logError('play haptic'));
  showToast('error', message, 5000);
}

export function showErrorToast(error: unknown): void {
  showFailureToast(describeError(error));
}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(logError('play haptic'));
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logError('play haptic'));
}
