import type {Round} from '@midmar/core';
import {memo, useCallback, useState} from 'react';
import type {LiveFeed, Trail} from '../../models/feed';
import {useCamelNames} from '../../utils/useCamelWords';
import {glideMsOf, pathOf} from './drawing';
import DrivingView from './DrivingView';
import EndSheet from './EndSheet';
import LiveActions from './LiveActions';
import RaceBoard from './RaceBoard';
import {deadlineOf, runnersOf, type Moment, type Runner} from './runners';
import Ticking from './Ticking';
import WaitingNotice from './WaitingNotice';

interface LiveRoundProps {
  round: Round;
  moment: Moment;
  trails: LiveFeed['trails'];
  cutOff: boolean;
}

const NO_TRAIL: Trail = [];

const LiveRound = ({round, moment, trails, cutOff}: LiveRoundProps) => {
  const [pickedId, setPickedId] = useState<string | null>(null);
  const [driving, setDriving] = useState(false);
  const [ending, setEnding] = useState(false);
  const onSwitchView = useCallback(() => setDriving(was => !was), []);
  const onEnd = useCallback(() => setEnding(true), []);

  const runners = runnersOf(moment, round.camelIds, useCamelNames());
  const waiting = moment.endedAt !== null;
  const behind = runners
    .filter(runner => (waiting ? runner.awaited : runner.signalLost))
    .map(runner => runner.name);
  const trailOf = (runner: Runner) => trails[runner.camelId] ?? NO_TRAIL;

  const shown = {
    runners,
    roundDistanceM: round.distanceM,
    pickedId,
    footer: (
      <>
        {waiting && (
          <WaitingNotice names={behind} deadlineAt={deadlineOf(moment)} />
        )}
        <LiveActions
          driving={driving}
          waiting={waiting}
          onSwitchView={onSwitchView}
          onEnd={onEnd}
        />
      </>
    ),
  };

  return (
    <Ticking moment={moment} frozen={cutOff}>
      {driving ? (
        <DrivingView
          {...shown}
          startedAt={moment.startedAt}
          trailOf={trailOf}
          cutOff={cutOff}
          onClose={onSwitchView}
        />
      ) : (
        <RaceBoard
          {...shown}
          drawingOf={runner => ({
            path: pathOf(trailOf(runner)),
            glideMs: glideMsOf(trailOf(runner)),
          })}
          onPick={setPickedId}
        />
      )}
      {ending && (
        <EndSheet
          roundId={round.id}
          behind={behind}
          waiting={waiting}
          onClose={() => setEnding(false)}
        />
      )}
    </Ticking>
  );
};

export default memo(LiveRound);
