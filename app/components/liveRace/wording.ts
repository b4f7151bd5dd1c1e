import {SPLIT_M, type SpeedUnit} from '@midmar/core';
import type {TFunction} from 'i18next';
import type {ColorName} from '../../assets/theme';
import type {Format} from '../../utils/format';
import type {Runner} from './runners';
import type {Split} from './useNewSplits';

export interface Headline {
  figure: string;
  caption: string;
  color: ColorName;
}

/** A camel's one large figure: its speed, or its time once it has finished. */
export const headlineOf = (
  {speedMs, finishS}: Runner,
  t: TFunction,
  format: Format,
): Headline =>
  finishS === null
    ? {
        figure: speedMs === null ? '–' : format.speedValue(speedMs),
        caption: format.speedUnit,
        color: 'ink',
      }
    : {
        figure: format.raceTime(finishS),
        caption: t('live.finished'),
        color: 'tealInk',
      };

/** `−22 m`, or `+1.4 s` between finishers. */
export const gapOf = (
  {behindM, behindS}: Runner,
  t: TFunction,
  format: Format,
): string | null => {
  if (behindS > 0) {
    return t('results.behind', {time: format.seconds(behindS)});
  }
  return behindM > 0
    ? t('live.behindM', {distance: format.metres(behindM)})
    : null;
};

const MOST_NAMED = 3;

/** `Sabha, Wadha`, or `32 camels` when a whole field is out of coverage. */
export const namesOrCount = (
  names: string[],
  t: TFunction,
  format: Format,
): string =>
  names.length > MOST_NAMED
    ? t('common.camelCount', {count: names.length})
    : format.list(names);

/** Whole words and ungrouped digits, which any speech engine reads right. */
export const spokenSplitOf = (
  split: Split,
  speedUnit: SpeedUnit,
  t: TFunction,
  format: Format,
): string =>
  t('live.spoken.split', {
    metres: String(split.distanceM),
    seconds: format.tenths(split.timeS),
    speed: format.speedValue(SPLIT_M / split.timeS),
    unit: t(`live.spoken.${speedUnit}`),
  });
