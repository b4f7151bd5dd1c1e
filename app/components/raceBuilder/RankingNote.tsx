import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import type {Ranking} from '../ranking/useRankingAt';
import Txt from '../shared/Txt';

interface RankingNoteProps {
  distanceM: number | undefined;
  ranking: Ranking;
}

const stateOf = ({basis, read: {data, failure}}: Ranking) => {
  if (data) {
    return data.length > 0 ? (`ranked.${basis}` as const) : 'unranked';
  }
  return failure ? 'rankingFailed' : 'rankingLoading';
};

/** Says what the picker's order and times mean. */
const RankingNote = ({distanceM, ranking}: RankingNoteProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Txt variant="detail" color="muted">
      {distanceM
        ? t(`races.lineUp.${stateOf(ranking)}`, {
            distance: format.roundDistance(distanceM),
          })
        : t('races.lineUp.byName')}
    </Txt>
  );
};

export default RankingNote;
