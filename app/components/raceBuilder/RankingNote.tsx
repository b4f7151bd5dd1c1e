import type {RankedCamel} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import type {Read} from '../../models/read';
import Txt from '../shared/Txt';

interface RankingNoteProps {
  distanceM: number | undefined;
  ranking: Read<RankedCamel[] | undefined>;
}

const stateOf = ({data, failure}: RankingNoteProps['ranking']) => {
  if (data) {
    return data.length > 0 ? 'ranked' : 'unranked';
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
