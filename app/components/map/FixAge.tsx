import {isOnline} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useServerNow} from '../../utils/useServerNow';
import Txt from '../shared/Txt';
import type {Whereabouts} from './whereabouts';

type FixAgeProps = Pick<Whereabouts, 'fix'>;

const FixAge = ({fix}: FixAgeProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useServerNow();
  return (
    <Txt
      variant="detail"
      color={isOnline(fix && Date.parse(fix.at), now) ? 'muted' : 'red'}>
      {fix
        ? t('map.seen', {ago: format.ago(fix.at, now)})
        : t('map.noPosition')}
    </Txt>
  );
};

export default FixAge;
