import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNavigation } from '@react-navigation/native';
import type { SessionTags } from '@/domain/track/finishedSession';
import type { LocationProvider } from '@/services/device/location';
import { requestConfirmation, showFailureToast } from '@/services/feedback';
import { useGuidanceStore } from '@/store/guidance.store';
import { useRecorderStore } from '@/store/recorder.store';
import { logError } from '@/utils/logError';
import { useCars } from './cars';
import { useLocationAccess } from './location';
import { useCurrentUser } from './useCurrentUser';
import { useServices } from './useServices';

const BACKGROUND_DISCLOSURE_KEY = 'camber.hasSeenBackgroundLocationDisclosure';

/** Explains background location once, before the system asks for it. Recording works whatever the answer. */
async function offerBackgroundLocation(location: LocationProvider): Promise<void> {
  if (await AsyncStorage.getItem(BACKGROUND_DISCLOSURE_KEY)) return;
  if (!(await location.canRequestBackgroundPermission())) return;
  const isAccepted = await requestConfirmation({
    title: 'Keep recording in the background?',
    message:
      'Camber collects your location to record your drive, give directions and share it in live drives you join, even when the app is closed or not in use. It stops when you end the drive.',
    confirmLabel: 'Continue',
    cancelLabel: 'Not now',
  });
  await AsyncStorage.setItem(BACKGROUND_DISCLOSURE_KEY, 'true');
  if (isAccepted) await location.requestBackgroundPermission();
}

interface StartRecordingOptions extends SessionTags {
  /** Completes "Camber needs your precise location to". */
  purpose?: string;
}

/** Returns a function that asks for the permissions, starts recording and resolves with whether it did. */
export function useStartRecording(): (options?: StartRecordingOptions) => Promise<boolean> {
  const { device, recorder } = useServices();
  const { ensureAccess } = useLocationAccess();
  const { data: cars } = useCars(useCurrentUser().id);
  const onlyCarId = cars?.length === 1 ? cars[0].id : undefined;

  return async ({ purpose = 'record a drive', carId = onlyCarId, ...tags } = {}) => {
    try {
      if (!(await ensureAccess(purpose))) return false;
      await offerBackgroundLocation(device.location).catch(logError('request background location'));
      await recorder.startRecording({ ...tags, carId });
      return true;
    } catch (error) {
      logError('start recording')(error);
      showFailureToast('Recording couldn’t start. Check that location is on and that your phone has free space.');
      return false;
    }
  };
}

/** Returns a function that opens the drive in progress, or starts one. */
export function useOpenRecorder(): () => Promise<void> {
  const navigation = useNavigation();
  const startRecording = useStartRecording();
  return async () => {
    if (!useRecorderStore.getState().recording && !(await startRecording())) return;
    navigation.navigate(useGuidanceStore.getState().guidance ? 'Navigate' : 'Recorder');
  };
}
