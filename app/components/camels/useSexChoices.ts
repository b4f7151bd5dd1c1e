import type {Sex} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import type {Choice} from '../../models/choice';

export const useSexChoices = (): Choice<Sex>[] => {
  const {t} = useTranslation();
  return (['female', 'male'] as const).map(value => ({
    value,
    label: t(`common.sex.${value}`),
  }));
};
