import type {Device} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {useCamelNames} from '../../utils/useCamelWords';

/** `On Sabha`, or `Not fitted`. */
export const useWearerText = ({camelId}: Device): string => {
  const {t} = useTranslation();
  const nameOf = useCamelNames();
  return camelId
    ? t('devices.on', {name: nameOf(camelId)})
    : t('devices.notFitted');
};
