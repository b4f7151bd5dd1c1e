import {decodePath, type Round, type RoundStat} from '@midmar/core';
import {laneColor} from '../../assets/theme';
import type {MapViewProps} from '../../services/map';
import {cameraAround} from '../../utils/camera';
import {secondsBehind} from '../runs/run';

/** A camel's result, with how it is shown. */
export interface Finisher extends RoundStat {
  name: string;
  lane: number;
  /** Its place, or a dash. */
  badge: string;
  /** Null for the winner, and for a camel that did not finish. */
  behindS: number | null;
}

/** The stats come winner first. */
export const finishersOf = (
  round: Round,
  stats: RoundStat[],
  nameOf: (camelId: string) => string,
): Finisher[] =>
  stats.map((stat, index, [winner = stat]) => ({
    ...stat,
    name: nameOf(stat.camelId),
    lane: round.camelIds.indexOf(stat.camelId),
    badge: String(stat.place ?? '–'),
    behindS:
      stat.finished && index > 0
        ? secondsBehind(stat.totalTimeS, winner.totalTimeS)
        : null,
  }));

/** The best placed of the others, to hold a run against. */
export const rivalOf = (field: Finisher[], shown: Finisher) =>
  field.find(other => other !== shown && other.curve.length > 0);

type Trail = Pick<Finisher, 'camelId' | 'path' | 'lane' | 'badge' | 'name'>;

/** For a camel with no trail, the map shows the bare track where its rival ran. */
export const trailMapOf = (
  {camelId: id, path, lane, badge, name}: Trail,
  rivalPath: string,
): Pick<MapViewProps, 'lines' | 'markers' | 'camera'> => {
  const points = decodePath(path);
  const color = laneColor(lane);
  return {
    lines: points.length > 1 ? [{id, points, color, widthDp: 4}] : [],
    markers: points.slice(-1).map(position => ({
      id,
      kind: 'camel',
      position,
      color,
      label: badge,
      accessibilityLabel: name,
    })),
    camera: cameraAround(path ? points : decodePath(rivalPath)),
  };
};
