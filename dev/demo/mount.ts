import {type Fix, MIN_ROUND_DISTANCE_M, type Place} from '@midmar/core';
import {
  type Locator,
  type RecordedFix,
  replayRecording,
  SimulatedCamel,
} from '../simulator/index.ts';
import type {Field} from './roster.ts';
import type {DemoUnit} from './units.ts';

/** Measuring looks this far back from Start, so after this silence a camel may be anywhere. */
const WAY_BACK_MS = 30_000;
/** From the finish down to a walk. */
const SLOWING_MS = 22_000;
/** From Start to the break. */
const GATE_MS = 1000;

/** Each field waits at a starting gate of its own, as at a real track. */
const GATE_ALONG_M: Record<Field, number> = {
  laqaya: 0,
  haqayeq: 450,
  seniors: 2900,
};

const widthAt = ({lat}: Place) => Math.cos((lat * Math.PI) / 180);

/** Moves a fix as `from` is moved to `to`, keeping distances. */
const moved = (fix: Fix, from: Place, to: Place): Fix => ({
  ...fix,
  lat: to.lat + fix.lat - from.lat,
  lng: to.lng + ((fix.lng - from.lng) * widthAt(from)) / widthAt(to),
});

/** Whichever camel wears a demo device. It waits at its gate, and never jumps while it is seen. */
export class Mount {
  readonly gate: Place;
  private camel!: SimulatedCamel;
  private motion!: (t: number) => Fix;
  private finishesAt = 0;
  private replaying = false;
  private leavesAt = Infinity;

  constructor(private readonly unit: DemoUnit) {
    this.lineUp();
    this.gate = this.camel.truthAt(0);
  }

  readonly locate: Locator = t => {
    this.catchUp(t);
    return this.isAway(t) ? null : this.motion(t);
  };

  isAway(t: number): boolean {
    return t >= this.leavesAt && t < this.leavesAt + WAY_BACK_MS;
  }

  /** A camel that is not back at its gate yet breaks from where it halted. */
  run(t: number, distanceM: number): void {
    this.callUp(t);
    this.finishesAt = this.camel.run(t + GATE_MS, distanceM).finishedAt;
  }

  /** Follows the recording from where it stands, and stands again at its end. */
  replay(t: number, recording: RecordedFix[]): void {
    this.callUp(t);
    const {locate, endsAt} = replayRecording(recording, t);
    const recorded = (at: number) => locate(at) as Fix;
    const [from, to] = [recorded(t), this.motion(t)];
    this.motion = at =>
      moved(
        at > endsAt ? {...recorded(at), t: at, speedMs: 0} : recorded(at),
        from,
        to,
      );
    this.replaying = true;
  }

  /** Gives the time at which it comes to a stand. */
  pullUp(t: number): number {
    if (this.replaying) {
      this.standAt(t, this.motion(t));
      return t;
    }
    if (t < this.finishesAt - SLOWING_MS) {
      this.run(t, MIN_ROUND_DISTANCE_M);
    }
    return this.camel.walk(Math.max(t, this.finishesAt + SLOWING_MS), 0);
  }

  /** Any later run follows the oval's shape from this place. */
  standAt(t: number, place: Place): void {
    const from = this.camel.truthAt(this.camel.walk(t, 0));
    this.motion = at => moved(this.camel.locate(at), from, place);
    this.replaying = false;
  }

  goBackAt(t: number): void {
    this.leavesAt = t;
  }

  private callUp(t: number) {
    this.catchUp(t);
    this.leavesAt = Infinity;
  }

  private catchUp(t: number) {
    if (t >= this.leavesAt + WAY_BACK_MS) {
      this.lineUp();
    }
  }

  private lineUp() {
    const {serial, lane, runner} = this.unit;
    this.camel = new SimulatedCamel({
      seed: `${serial}/${this.leavesAt}`,
      lane,
      alongM: runner && GATE_ALONG_M[runner.field],
      paceMs: runner && runner.paceKmh / 3.6,
    });
    this.motion = this.camel.locate;
    this.leavesAt = Infinity;
  }
}
