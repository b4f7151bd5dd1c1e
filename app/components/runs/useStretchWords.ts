import {SPLIT_M} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import type {Stretch} from './run';

export const useStretchWords = () => {
  const {t} = useTranslation();
  const format = useFormat();
  return {
    /** `1,500 m`, where it ends, or `Last 200 m`. */
    nameOf: ({fromM, lengthM}: Pick<Stretch, 'fromM' | 'lengthM'>) =>
      lengthM < SPLIT_M && fromM > 0
        ? t('results.splits.last', {distance: format.metres(lengthM)})
        : format.metres(fromM + lengthM),
    /** `47.9 s`, or `≈47.9 s` for an estimate. */
    timeOf: ({timeS, estimated}: Pick<Stretch, 'timeS' | 'estimated'>) =>
      (estimated ? '≈' : '') + format.seconds(timeS),
  };
};
