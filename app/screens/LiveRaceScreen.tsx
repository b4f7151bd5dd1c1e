import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useEffect} from 'react';
import LiveFrame from '../components/liveRace/LiveFrame';
import {useKeepAwake} from '../components/liveRace/useKeepAwake';
import type {ScreenProps} from '../navigation/routes';
import {useAppSelector, useRoundFeed} from '../redux/hooks';
import {selectRound} from '../redux/selectors';

const LiveRaceScreen = ({navigation, route}: ScreenProps<'LiveRace'>) => {
  const {raceId, roundId} = route.params;
  const round = useAppSelector(state => selectRound(state, roundId));
  // Deferred, so that React draws a reply in slices and a tap never waits behind it.
  const feed = useDeferredValue(useRoundFeed(roundId));
  useKeepAwake(round?.status === 'live');

  const finished = round?.status === 'finished';
  // `replace` acts on the screen on top, so it waits for this to be that one.
  const leadsOn = useIsFocused() && finished;
  useEffect(() => {
    if (leadsOn) {
      navigation.replace('RaceResults', {raceId, roundId});
    }
  }, [leadsOn, navigation, raceId, roundId]);

  return (
    <LiveFrame raceId={raceId} roundId={roundId} round={round} feed={feed} />
  );
};

export default LiveRaceScreen;
