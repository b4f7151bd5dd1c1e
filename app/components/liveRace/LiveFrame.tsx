import type {Round} from '@midmar/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import type {LiveFeed} from '../../models/feed';
import {useAppSelector, useMissingCamels} from '../../redux/hooks';
import {selectRace} from '../../redux/selectors';
import {useIsCramped} from '../../utils/useIsCramped';
import Banner from '../shared/Banner';
import EmptyState from '../shared/EmptyState';
import Screen from '../shared/Screen';
import ScrollBody from '../shared/ScrollBody';
import LiveRound from './LiveRound';
import RunningClock from './RunningClock';
import UnloadedFeed from './UnloadedFeed';
import {useIsCutOff} from './useIsCutOff';
import {useMoment} from './useMoment';

interface LiveFrameProps {
  raceId: string;
  roundId: string;
  round: Round | undefined;
  feed: LiveFeed;
}

/** The header and banner over a live round, or over the reason that there is none to show. */
const LiveFrame = ({raceId, roundId, round, feed}: LiveFrameProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const cramped = useIsCramped();
  const race = useAppSelector(state => selectRace(state, raceId));
  const moment = useMoment(roundId, feed);
  const cutOff = useIsCutOff(feed);
  useMissingCamels(round?.camelIds);

  const header = {
    title: round?.name ?? t('live.title'),
    subtitle: format.facts(
      !cramped && race?.name !== round?.name && race?.name,
      round && format.metres(round.distanceM),
    ),
  };

  if (!round || !moment || round.status === 'finished') {
    return (
      <Screen {...header}>
        <ScrollBody>
          {feed.status === 'draft' && round ? (
            <EmptyState
              icon={Flag}
              title={t('live.notStarted.title')}
              body={t('live.notStarted.body')}
            />
          ) : (
            <UnloadedFeed roundId={roundId} failure={feed.failure} />
          )}
        </ScrollBody>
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

export default memo(LiveFrame);
