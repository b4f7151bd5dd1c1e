import {useIsFocused} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import {useDeferredValue, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import LiveRound from '../components/liveRace/LiveRound';
import RunningClock from '../components/liveRace/RunningClock';
import UnloadedFeed from '../components/liveRace/UnloadedFeed';
import {useIsCutOff} from '../components/liveRace/useIsCutOff';
import {useKeepAwake} from '../components/liveRace/useKeepAwake';
import {useMoment} from '../components/liveRace/useMoment';
import Banner from '../components/shared/Banner';
import EmptyState from '../components/shared/EmptyState';
import Screen from '../components/shared/Screen';
import {useFormat} from '../context/FormatContext';
import type {ScreenProps} from '../navigation/routes';
import {useAppSelector, useCamels, useRoundFeed} from '../redux/hooks';
import {selectRace, selectRound} from '../redux/selectors';
import {useIsCramped} from '../utils/useIsCramped';

const LiveRaceScreen = ({navigation, route}: ScreenProps<'LiveRace'>) => {
  const {raceId, roundId} = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const cramped = useIsCramped();
  const race = useAppSelector(state => selectRace(state, raceId));
  const round = useAppSelector(state => selectRound(state, roundId));
  // Deferred, so that React draws a reply in slices and a tap never waits behind it.
  const feed = useDeferredValue(useRoundFeed(roundId));
  const moment = useMoment(roundId, feed);
  const cutOff = useIsCutOff(feed);
  // A camel may have been added on another phone.
  useCamels();
  useKeepAwake(round?.status === 'live');

  const finished = round?.status === 'finished';
  // `replace` acts on the screen on top, so it waits for this to be that one.
  const leadsOn = useIsFocused() && finished;
  useEffect(() => {
    if (leadsOn) {
      navigation.replace('RaceResults', {raceId, roundId});
    }
  }, [leadsOn, navigation, raceId, roundId]);

  const header = {
    title: round?.name ?? t('live.title'),
    subtitle: format.facts(
      !cramped && race?.name !== round?.name && race?.name,
      round && format.metres(round.distanceM),
    ),
  };

  if (!round || !moment || finished) {
    return (
      <Screen {...header}>
        {feed.status === 'draft' && round ? (
          <EmptyState
            icon={Flag}
            title={t('live.notStarted.title')}
            body={t('live.notStarted.body')}
          />
        ) : (
          <UnloadedFeed roundId={roundId} failure={feed.failure} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      actions={<RunningClock moment={moment} />}
      banner={
        cutOff && (
          <Banner
            tone="warning"
            icon={CloudOff}
            text={t('live.offline', {time: format.exactTime(moment.at)})}
          />
        )
      }>
      <LiveRound
        key={roundId}
        round={round}
        moment={moment}
        trails={feed.trails}
        cutOff={cutOff}
      />
    </Screen>
  );
};

export default LiveRaceScreen;
