import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {finishersOf} from '../components/raceResults/finishers';
import NoResultsYet from '../components/raceResults/NoResultsYet';
import RoundResults from '../components/raceResults/RoundResults';
import RoundSwitch from '../components/raceResults/RoundSwitch';
import ShareSheet from '../components/raceResults/ShareSheet';
import IconButton from '../components/shared/IconButton';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import Unloaded from '../components/shared/Unloaded';
import {useFormat} from '../context/FormatContext';
import type {ScreenProps} from '../navigation/routes';
import {useAppSelector, useMissingCamels, useRoundStats} from '../redux/hooks';
import {selectRace, selectRound} from '../redux/selectors';
import {useCamelNames} from '../utils/useCamelWords';

const RaceResultsScreen = ({navigation, route}: ScreenProps<'RaceResults'>) => {
  const {raceId, roundId, camelId} = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const nameOf = useCamelNames();
  const race = useAppSelector(state => selectRace(state, raceId));
  const round = useAppSelector(state => selectRound(state, roundId));
  const {data: stats = [], ...read} = useRoundStats(roundId);
  useMissingCamels(round?.camelIds);
  const [sharedRoundId, setSharedRoundId] = useState<string>();

  const field = round ? finishersOf(round, stats, nameOf) : [];
  const shown = field.find(each => each.camelId === camelId) ?? field[0];

  const body = () => {
    if (round && shown) {
      return (
        <RoundResults
          key={roundId}
          round={round}
          field={field}
          shown={shown}
          onShow={id => navigation.setParams({camelId: id})}
        />
      );
    }
    return round && round.status !== 'finished' ? (
      <NoResultsYet round={round} />
    ) : (
      <ScrollBody>
        <Unloaded
          // A round is known to have finished a moment before its results arrive.
          loading={read.loading || (round !== undefined && !read.failure)}
          failure={read.failure}
          onRetry={read.refetch}
        />
      </ScrollBody>
    );
  };

  return (
    <Screen
      title={t('results.title')}
      subtitle={
        round && format.facts(round.name, format.metres(round.distanceM))
      }
      actions={
        <>
          {round && (
            <RoundSwitch
              round={round}
              onSwitch={id => navigation.setParams({roundId: id})}
            />
          )}
          {shown && (
            <IconButton
              icon={Share2}
              color="white"
              label={t('results.share.title')}
              onPress={() => setSharedRoundId(roundId)}
            />
          )}
        </>
      }>
      {body()}
      {sharedRoundId === roundId && race && round && shown && (
        <ShareSheet
          race={race}
          round={round}
          finisher={shown}
          onClose={() => setSharedRoundId(undefined)}
        />
      )}
    </Screen>
  );
};

export default RaceResultsScreen;
