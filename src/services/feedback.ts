import * as Haptics from 'expo-haptics';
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

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  Toast.show({ type: 'success', text1: message, visibilityTime: 2500 });
}

export function showFailureToast(message: string): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(logError('play haptic'));
  Toast.show({ type: 'error', text1: message, visibilityTime: 5000 });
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
