import {type Fix, SPLIT_M} from '@midmar/core';
import {type Chance, chanceOf, type Seed} from './chance.ts';
import {type Form, racing, riding, walking} from './gaits.ts';
import {Journey} from './journey.ts';
import {placeOnOval} from './oval.ts';
import {withGpsNoise} from './receiver.ts';

const TOP_SPEED_WINDOW_S = 5;

export interface CamelOptions extends Partial<Form> {
  seed: Seed;
  lane?: number;
  /** How far round the oval it stands at first. */
  alongM?: number;
}

/** What really happened in a run. Times are epoch milliseconds. */
export interface RunTruth {
  brokeAt: number;
  finishedAt: number;
  /** When it stands again. */
  haltedAt: number;
  distanceM: number;
  splits: number[];
  topSpeedMs: number;
}

/** A camel on the oval. It stands until told otherwise, and a new order replaces the last. */
export class SimulatedCamel {
  /** Its tracker's view of it, to hand to a `SimulatedDevice` or to `sampleFixes`. */
  readonly locate: (t: number) => Required<Fix>;

  private readonly chance: Chance;
  private readonly form: Form;
  private readonly journey: Journey;
  private readonly lane: number;

  constructor({seed, lane = 0, alongM = 0, paceMs, fade}: CamelOptions) {
    this.chance = chanceOf(seed, 'camel');
    this.form = {
      paceMs: paceMs ?? this.chance.between(36, 41) / 3.6,
      fade: fade ?? this.chance.between(0.02, 0.12),
    };
    this.journey = new Journey(alongM);
    this.lane = lane;
    this.locate = withGpsNoise(t => this.truthAt(t), chanceOf(seed, 'gps'));
  }

  truthAt(t: number): Required<Fix> & {alongM: number} {
    const moment = this.journey.at(t);
    return {...moment, ...placeOnOval(moment.alongM, this.lane)};
  }

  run(brokeAt: number, distanceM: number): RunTruth {
    const {alongM, speedMs} = this.journey.at(brokeAt);
    const speeds = racing(this.chance, this.form, distanceM, speedMs);
    const haltedAt = this.journey.plan(brokeAt, speeds);
    const passes = (runM: number) =>
      runM === 0 ? brokeAt : this.journey.passes(alongM + runM);
    const finishedAt = passes(distanceM);
    const splits = Array.from(
      {length: Math.floor(distanceM / SPLIT_M)},
      (_, done) =>
        (passes((done + 1) * SPLIT_M) - passes(done * SPLIT_M)) / 1000,
    );
    const topSpeedMs = this.topSpeedBetween(brokeAt, finishedAt);
    return {brokeAt, finishedAt, haltedAt, distanceM, splits, topSpeedMs};
  }

  /** Gives the time at which it stands again. */
  walk(from: number, durationS: number): number {
    return this.journey.plan(from, walking(this.chance, durationS));
  }

  /** A lorry ride on the road beside the track. Gives the time at which it ends. */
  ride(from: number): number {
    return this.journey.plan(from, riding(this.chance));
  }

  private topSpeedBetween(from: number, to: number) {
    const windowMs = TOP_SPEED_WINDOW_S * 1000;
    let bestM = 0;
    for (let t = from; t + windowMs <= to; t += 1000) {
      const {alongM} = this.journey.at(t);
      bestM = Math.max(bestM, this.journey.at(t + windowMs).alongM - alongM);
    }
    return bestM / TOP_SPEED_WINDOW_S;
  }
}
