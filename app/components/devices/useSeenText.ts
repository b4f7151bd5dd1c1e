import type {Device} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useServerNow} from '../../utils/useServerNow';

/** `seen 12 s ago`, ticking. */
export const useSeenText = ({lastSeenAt}: Device): string => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useServerNow();
  return lastSeenAt
    ? t('devices.seen', {ago: format.ago(lastSeenAt, now)})
    : t('devices.neverSeen');
};
