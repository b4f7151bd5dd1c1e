// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type {Language} from '@midmar/core';
import {createInstance, type i18n} from 'i18next';
import {embedIn} from '../utils/embedIn';
import * as ar from './ar';
import type {ArabicOf} from './arabicOf';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const translatorOf = (language: Language, translation: object): i18n => {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: {[language]: {translation: {...translation}}},
    initAsync: false,
    // Nothing is HTML here. The hook keeps a name in the other script from reordering its sentence.
    interpolation: {escape: value => embedIn(language, value)},
  });
  return translator;
};

export const translators: Record<Language, i18n> = {
  en: translatorOf('en', en),
  ar: translatorOf('ar', ar satisfies ArabicOf<typeof en>),
};
