import RouteOff from 'lucide-react-native/icons/route-off';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import UnloadedFeed from '../components/liveRace/UnloadedFeed';
import {recordingOf} from '../components/replay/recording';
import ReplayPlayer from '../components/replay/ReplayPlayer';
import EmptyState from '../components/shared/EmptyState';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import {useFormat} from '../context/FormatContext';
import type {ScreenProps} from '../navigation/routes';
import {useAppSelector, useMissingCamels, useRoundFeed} from '../redux/hooks';
import {selectRound} from '../redux/selectors';

const ReplayScreen = ({route}: ScreenProps<'Replay'>) => {
  const {roundId} = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const round = useAppSelector(state => selectRound(state, roundId));
  const feed = useRoundFeed(roundId);
  useMissingCamels(round?.camelIds);
  const recording = useMemo(
    () => round && recordingOf(round, feed),
    [round, feed],
  );

  const header = {
    title: t('live.replay.title'),
    subtitle: round && format.facts(round.name, format.metres(round.distanceM)),
  };

  if (round && recording && recording.durationS > 0) {
    return <ReplayPlayer {...header} round={round} recording={recording} />;
  }
  const unfinished = feed.status !== null && feed.status !== 'finished';
  return (
    <Screen {...header}>
      <ScrollBody>
        {recording || unfinished ? (
          <EmptyState
            icon={RouteOff}
            title={t('live.replay.empty')}
            body={t(`live.replay.${unfinished ? 'notFinished' : 'noPoints'}`)}
          />
        ) : (
          <UnloadedFeed roundId={roundId} failure={feed.failure} />
        )}
      </ScrollBody>
    </Screen>
  );
};

export default ReplayScreen;
