import type { SpeechSynthesizer } from '@/services/device/speech';

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  readonly spokenTexts: string[] = [];

  speak(text: string): void {
    this.spokenTexts.push(text);
  }

  speakImmediately(text: string): void {
    this.speak(text);
  }
}
