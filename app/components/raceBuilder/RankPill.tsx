import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import type {Placing} from '../ranking/placings';
import Pill from '../shared/Pill';

interface RankPillProps {
  placing: Placing | undefined;
}

const RankPill = ({placing}: RankPillProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    placing && (
      <Pill
        tone={placing.place === 1 ? 'warning' : 'neutral'}
        icon={placing.place === 1 ? Trophy : undefined}
        text={t('races.lineUp.rank', {
          place: placing.place,
          time: format.raceTime(placing.best.timeS),
        })}
      />
    )
  );
};

export default RankPill;
