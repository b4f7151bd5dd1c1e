import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import RunnerRow from './RunnerRow';
import type {Runner} from './runners';

interface LeaderboardProps {
  runners: Runner[];
  roundDistanceM: number;
  pickedId: string | null;
  onPick: (camelId: string | null) => void;
}

/** Rows belong to places, so overtaking moves no view and the list holds still under a finger. */
const placeOf = (runner: Runner) => String(runner.place);

const Leaderboard = ({
  runners,
  roundDistanceM,
  pickedId,
  onPick,
}: LeaderboardProps) => {
  const {t} = useTranslation();
  return (
    <FlatList
      role="list"
      aria-label={t('live.leaderboard')}
      data={runners}
      keyExtractor={placeOf}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={3}
      renderItem={({item}) => (
        <RunnerRow
          {...item}
          roundDistanceM={roundDistanceM}
          picked={item.camelId === pickedId}
          onPick={onPick}
        />
      )}
    />
  );
};

export default Leaderboard;
