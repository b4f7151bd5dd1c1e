import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import Pill from '../shared/Pill';

interface RankPillProps {
  rank: {place: number; timeS: number} | undefined;
}

const RankPill = ({rank}: RankPillProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    rank && (
      <Pill
        tone={rank.place === 1 ? 'warning' : 'neutral'}
        icon={rank.place === 1 ? Trophy : undefined}
        text={t('races.lineUp.rank', {
          place: rank.place,
          time: format.raceTime(rank.timeS),
        })}
      />
    )
  );
};

export default RankPill;
