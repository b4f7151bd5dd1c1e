import Speech from '@mhpdev/react-native-speech';
import type {SpeechService} from '../speech';

export const speech: SpeechService = {
  canSpeak: language =>
    Speech.getAvailableVoices(language).then(
      voices => voices.length > 0,
      // An Android phone may have no speech engine at all.
      () => false,
    ),
  speak: async (text, language) => {
    await Speech.stop();
    // Ducking lowers the car's radio, and is heard with an iPhone set to silent.
    await Speech.speak(text, {language, ducking: true});
  },
  stop: () => Speech.stop(),
};
