import type {Language} from '@midmar/core';

const OTHER_SCRIPT: Record<Language, RegExp> = {
  en: /[\u0621-\u064a]/,
  ar: /[a-z]/i,
};

/** Isolates text in the other script, so that it does not pull nearby words and digits out of order. An isolate ends with its line. */
export const embedIn = (language: Language, text: string): string =>
  OTHER_SCRIPT[language].test(text)
    ? text.replace(/.+/g, '\u2068$&\u2069')
    : text;
