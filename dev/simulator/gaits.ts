import type {Chance} from './chance.ts';

/** Speeds in m/s, one a second. Between them the speed changes evenly. */
export type Speeds = number[];

const WALK_MS = 1.4;
/** Nobody pulls up on the line. */
const RUN_ON_M = 60;

const seconds = (count: number, speedAt: (second: number) => number): Speeds =>
  Array.from({length: Math.ceil(count)}, (_, index) => speedAt(index + 1));

const ramp = (fromMs: number, toMs: number, rateMs2: number): Speeds => {
  const count = Math.ceil(Math.abs(toMs - fromMs) / rateMs2);
  return seconds(count, second => fromMs + ((toMs - fromMs) * second) / count);
};

export const walking = (chance: Chance, durationS: number): Speeds => {
  const paceMs = chance.between(1, 2);
  return [...seconds(durationS, () => paceMs + chance.normal(0.05)), 0];
};

export interface Form {
  /** The mean cruising speed. */
  paceMs: number;
  /** The share of its speed that the camel loses from break to finish. */
  fade: number;
}

/** Breaks from `fromMs`, holds its pace past the distance, slows to a walk and halts. */
export const racing = (
  chance: Chance,
  {paceMs, fade}: Form,
  distanceM: number,
  fromMs: number,
): Speeds => {
  const quickness = chance.between(0.25, 0.45);
  const speeds: Speeds = [];
  let speedMs = fromMs;
  let surgeMs = 0;
  for (let runM = 0; runM < distanceM + RUN_ON_M; runM += speedMs) {
    surgeMs = 0.97 * surgeMs + chance.normal(0.05);
    const wantedMs = paceMs * (1 + fade * (0.5 - runM / distanceM)) + surgeMs;
    speedMs += (wantedMs - speedMs) * quickness;
    speeds.push(speedMs);
  }
  return [...speeds, ...ramp(speedMs, WALK_MS, 0.6), ...walking(chance, 30)];
};

/** Legs at 60 to 105 km/h between junctions, with a slow track at each end. */
export const riding = (chance: Chance): Speeds => {
  const leg = (topMs: number, durationS: number) => [
    ...ramp(0, topMs, chance.between(0.25, 0.8)),
    ...seconds(durationS, second => topMs + 0.6 * Math.sin(second / 15)),
    ...ramp(topMs, 0, chance.between(0.3, 1)),
    ...seconds(chance.between(0, 60), () => 0),
  ];
  const track = () => leg(chance.between(5, 11), chance.between(10, 90));
  const road = () => leg(chance.between(16.7, 29), chance.between(60, 400));
  return [track, road, road, track].flatMap(drive => drive());
};
