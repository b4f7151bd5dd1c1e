import {
  foldTyping,
  speedIn,
  type AgeClass,
  type Language,
  type Sex,
  type SpeedUnit,
} from '@midmar/core';
import {weakMapMemoize} from '@reduxjs/toolkit';
import moment from 'moment';
import 'moment/locale/ar-ly';
import {translators} from '../locales';
import {embedIn} from './embedIn';

// Importing a locale makes it moment's default.
moment.locale('en');

/** This Arabic locale has the Gulf's month names and keeps the digits 0–9. */
const MOMENT_LOCALES: Record<Language, string> = {en: 'en', ar: 'ar-ly'};

const DIRECTIONS = {en: 'ltr', ar: 'rtl'} as const;

/** Epoch milliseconds, an ISO time or a `YYYY-MM-DD` day. */
type When = number | string;

type Unit = SpeedUnit | 'm' | 'km' | 's' | 'min' | 'h';

/** The calendar day in the phone's time zone, as the server stores it. */
export const dayOf = (when: When): string => moment(when).format('YYYY-MM-DD');

const daysBetween = (when: When, now: number) =>
  moment.utc(dayOf(now)).diff(moment.utc(dayOf(when)), 'days');

/** Built when first used, since loading its locale data would delay the start. */
const grouped = weakMapMemoize(() => new Intl.NumberFormat('en-US'));

const isYoung = (ageClass: AgeClass | null) =>
  ageClass !== null && ageClass !== 'heel' && ageClass !== 'zumool';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** A half rounds up, as in a race time and the CSV. `toFixed` alone takes 46.15 down. */
const tenths = (value: number) => (Math.round(value * 10) / 10).toFixed(1);

/** How each kind of figure is written, in one language and speed unit. */
export const createFormat = (language: Language, speedUnit: SpeedUnit) => {
  const {t} = translators[language];
  const local = (when: When) => moment(when).locale(MOMENT_LOCALES[language]);
  const number = (value: number) => grouped().format(value);
  const symbolOf = weakMapMemoize((unit: Unit) => t(`units.${unit}`));
  const measure = (value: string | number, unit: Unit) =>
    `${value}\u00a0${symbolOf(unit)}`;
  const inSpeedUnit = (speedMs: number) => speedIn(speedUnit, speedMs);
  const speedValue = (speedMs: number) => tenths(inSpeedUnit(speedMs));
  const metres = (distanceM: number) =>
    measure(number(Math.round(distanceM)), 'm');
  const date = (when: When) => local(when).format('D MMM YYYY');
  const facts = (...parts: (string | null | undefined | false)[]) =>
    parts.flatMap(part => (part ? embedIn(language, part) : [])).join(' · ');
  const nearDays = [t('units.today'), t('units.yesterday')];

  const span = (ms: number) => {
    const seconds = Math.max(0, Math.floor(ms / 1000));
    if (seconds < 60) {
      return measure(seconds, 's');
    }
    if (seconds < 3600) {
      return measure(Math.floor(seconds / 60), 'min');
    }
    return seconds < 86_400
      ? measure(Math.floor(seconds / 3600), 'h')
      : t('units.days', {count: Math.floor(seconds / 86_400)});
  };

  return {
    language,
    direction: DIRECTIONS[language],
    /** `2,000` */
    number,
    /** `47.9` */
    tenths,
    /** `km/h` */
    speedUnit: t(`units.${speedUnit}`),
    /** The number for a chart's axis. */
    inSpeedUnit,
    /** `41.2` */
    speedValue,
    /** `41.2 km/h` */
    speed: (speedMs: number) => measure(speedValue(speedMs), speedUnit),
    /** `3,240 m` */
    metres,
    /** `850 m` or `4.1 km`, for a distance that need not be exact. */
    roughDistance: (distanceM: number) =>
      distanceM < 999.5
        ? metres(distanceM)
        : measure(number(Math.round(distanceM / 100) / 10), 'km'),
    /** `5 km`, `1.5 km` or `1,250 m`: a round's distance, short but exact. */
    roundDistance: (distanceM: number) =>
      distanceM >= 1000 && distanceM % 100 === 0
        ? measure(distanceM / 1000, 'km')
        : metres(distanceM),
    /** `04:52`, for a running clock. */
    stopwatch: (seconds: number) => {
      const whole = Math.max(0, Math.floor(seconds));
      return `${twoDigits(Math.floor(whole / 60))}:${twoDigits(whole % 60)}`;
    },
    /** `7:31.4` */
    raceTime: (seconds: number) => {
      const count = Math.round(seconds * 10);
      return `${Math.floor(count / 600)}:${twoDigits(Math.floor(count / 10) % 60)}.${count % 10}`;
    },
    /** `47.9 s` */
    seconds: (seconds: number, decimals: 0 | 1 = 1) =>
      measure(decimals ? tenths(seconds) : Math.round(seconds), 's'),
    /** `12 s`, `4 min`, `3 h` or `2 days` */
    span,
    /** `14 min` or `2 h 5 min` */
    minutes: (minutes: number) =>
      (minutes < 60
        ? ''
        : `${measure(number(Math.floor(minutes / 60)), 'h')} `) +
      measure(minutes % 60, 'min'),
    /** `12 s ago` */
    ago: (when: When, now: number) =>
      t('units.ago', {span: span(now - moment(when).valueOf())}),
    /** `86%`, with the sign on the same side in both languages. */
    percent: (value: number) =>
      language === 'ar' ? `\u2066${value}%\u2069` : `${value}%`,
    /** `985 120 77`: an identity number, whose groups keep their order in Arabic. */
    code: (text: string) => `\u2068${foldTyping(text)}\u2069`,
    /** `9 Jan 2027` */
    date,
    /** `9 Jan` */
    shortDate: (when: When) => local(when).format('D MMM'),
    /** `Today`, `Yesterday` or the date. */
    day: (when: When, now: number) =>
      nearDays[daysBetween(when, now)] ?? date(when),
    /** `Today`, `Yesterday` or `3 days ago`, by the calendar. */
    daysSince: (when: When, now: number) => {
      const count = Math.max(0, daysBetween(when, now));
      return (
        nearDays[count] ?? t('units.ago', {span: t('units.days', {count})})
      );
    },
    /** `06:12` */
    time: (when: When) => local(when).format('HH:mm'),
    /** `06:12:45` */
    exactTime: (when: When) => local(when).format('HH:mm:ss'),
    /** `Sabha, Wadha` */
    list: (names: string[]) =>
      names.map(name => embedIn(language, name)).join(t('units.listSeparator')),
    /** `Tracker 1 · 86%`, without the parts that are absent. */
    facts,
    /** What a screen reader says of a camel's star. */
    latestRating: weakMapMemoize((rating: number) =>
      t('camels.latestRating', {rating}),
    ),
    /** `Female · Laqaya` */
    camelClass: weakMapMemoize((sex: Sex, ageClass: AgeClass | null) =>
      facts(
        t(`common.${isYoung(ageClass) ? 'youngSex' : 'sex'}.${sex}`),
        ageClass && t(`common.ageClass.${ageClass}`),
      ),
    ),
  };
};

export type Format = ReturnType<typeof createFormat>;
