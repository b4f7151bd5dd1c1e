import {ageClassOf, type Camel} from '@midmar/core';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../context/FormatContext';
import {useAppSelector} from '../redux/hooks';
import {selectCamelsById, selectClockOffsetMs} from '../redux/selectors';

/** Names a camel by its id, and says so if it was deleted. Blank for one that has not loaded yet. */
export const useCamelNames = () => {
  const {t} = useTranslation();
  const camels = useAppSelector(selectCamelsById);
  return useCallback(
    (camelId: string): string => {
      const camel = camels[camelId];
      return camel?.deleted ? t('common.deletedCamel') : (camel?.name ?? '');
    },
    [camels, t],
  );
};

/** By the server's clock, for age classes. */
export const useThisYear = (): number => {
  const [phoneNow] = useState(Date.now);
  return useAppSelector(state =>
    new Date(phoneNow + selectClockOffsetMs(state)).getFullYear(),
  );
};

/** `Female · Laqaya` */
export const useCamelClass = (
  camel: Pick<Camel, 'sex' | 'birthYear'>,
): string =>
  useFormat().camelClass(camel.sex, ageClassOf(camel, useThisYear()));

/** A name's first letter after the article, which many names share. */
export const initialOf = (name: string): string => {
  const [initial = ''] = name.replace(/^(al[ -]|ال)(?=\S\S)/i, '');
  return initial.toUpperCase();
};
