import * as Speech from 'expo-speech';
import { logError } from '@/utils/logError';

export interface SpeechSynthesizer {
  /** Speaks text after the prompts that are already queued. */
  speak(text: string): void;
  /** Discards the queued prompts first, for text that is soon out of date. */
  speakImmediately(text: string): void;
}

function speak(text: string): void {
  // With its own audio session, iOS lowers music during the prompt.
  Speech.speak(text, { language: 'en', useApplicationAudioSession: false });
}

export const nativeSpeechSynthesizer: SpeechSynthesizer = {
  speak,
  speakImmediately(text) {
    Speech.stop()
      .then(() => speak(text))
      .catch(logError('speak prompt'));
  },
};
