import type {Language} from '@midmar/core';

export interface SpeechService {
  /** Whether the phone has a voice for the language. */
  canSpeak: (language: Language) => Promise<boolean>;
  /** Cuts off whatever is still being said. */
  speak: (text: string, language: Language) => Promise<void>;
  stop: () => Promise<void>;
}
