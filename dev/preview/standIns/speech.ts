import type {SpeechService} from '../../../app/services/speech';
import {records} from './records';
import {usePhoneSettings} from './settings';

export const speech: SpeechService = {
  canSpeak: () => Promise.resolve(usePhoneSettings.getState().voices),
  speak: (text, language) => {
    records.spoken.push({text, language});
    speechSynthesis.cancel();
    // A browser with no voice for the language stays silent.
    speechSynthesis.speak(
      Object.assign(new SpeechSynthesisUtterance(text), {lang: language}),
    );
    return Promise.resolve();
  },
  stop: () => {
    speechSynthesis.cancel();
    return Promise.resolve();
  },
};
