import type {Round} from '@midmar/core';
import {useState} from 'react';
import {palette} from '../../assets/theme';
import {useCamelNames} from '../../utils/useCamelWords';
import {ElapsedContext} from '../liveRace/ElapsedContext';
import HeaderClock from '../liveRace/HeaderClock';
import RaceBoard from '../liveRace/RaceBoard';
import {elapsedSAt, runnersOf} from '../liveRace/runners';
import {useKeepAwake} from '../liveRace/useKeepAwake';
import Screen from '../shared/Screen';
import PlaybackControls from './PlaybackControls';
import type {Recording} from './recording';
import {FRAME_MS, usePlayback} from './usePlayback';

interface ReplayPlayerProps {
  title: string;
  subtitle?: string;
  round: Round;
  recording: Recording;
}

const ReplayPlayer = ({round, recording, ...header}: ReplayPlayerProps) => {
  const nameOf = useCamelNames();
  const [pickedId, setPickedId] = useState<string | null>(null);
  const playback = usePlayback(recording.durationS);
  useKeepAwake(playback.playing);
  const frame = recording.frameAt(playback.elapsedS);

  return (
    <Screen
      {...header}
      actions={<HeaderClock elapsedS={Math.floor(playback.elapsedS)} />}>
      <ElapsedContext value={elapsedSAt(frame, frame.at)}>
        <RaceBoard
          runners={runnersOf(frame, round.camelIds, nameOf)}
          roundDistanceM={round.distanceM}
          drawingOf={({camelId}) => ({
            path: frame.paths[camelId] ?? [],
            glideMs: playback.advancing ? FRAME_MS : 0,
          })}
          course={{
            id: 'course',
            points: recording.course,
            color: palette.outline,
            widthDp: 2,
            dashed: true,
          }}
          pickedId={pickedId}
          onPick={setPickedId}
          footer={<PlaybackControls playback={playback} />}
        />
      </ElapsedContext>
    </Screen>
  );
};

export default ReplayPlayer;
