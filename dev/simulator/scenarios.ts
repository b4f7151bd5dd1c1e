import type {Fix} from '@midmar/core';
import {type CamelOptions, type RunTruth, SimulatedCamel} from './camel.ts';
import {chanceOf} from './chance.ts';
import {sampleFixes} from './receiver.ts';

interface RunOptions extends CamelOptions {
  /** Epoch milliseconds. */
  brokeAt: number;
  distanceM: number;
  intervalS?: number;
  /** How long it is seen standing before the break. */
  standS?: number;
}

/** One camel's fixes as it stands, breaks, runs the distance and walks to a halt. */
export const simulateRun = ({
  brokeAt,
  distanceM,
  intervalS = 2,
  standS = 40,
  ...options
}: RunOptions): {fixes: Fix[]; truth: RunTruth} => {
  const camel = new SimulatedCamel(options);
  const truth = camel.run(brokeAt, distanceM);
  const phaseS = chanceOf(options.seed, 'phase').between(0, intervalS);
  const from = brokeAt - (standS + phaseS) * 1000;
  const span = {from, to: truth.haltedAt, intervalS};
  return {fixes: sampleFixes(camel.locate, span), truth};
};

interface DayOptions extends CamelOptions {
  /** Epoch milliseconds. */
  from: number;
  intervalS?: number;
}

/** A lorry ride out, walks and waits around one to three runs, and the ride home. */
export const simulateDay = ({
  from,
  intervalS = 2,
  ...options
}: DayOptions): {fixes: Fix[]; runs: RunTruth[]} => {
  const camel = new SimulatedCamel(options);
  const {between} = chanceOf(options.seed, 'day');
  const waited = (t: number, minS: number, maxS: number) =>
    Math.round(t + between(minS, maxS) * 1000);

  let t = waited(camel.ride(waited(from, 60, 600)), 240, 900);
  const runs = Array.from({length: Math.floor(between(1, 4))}, () => {
    const haltedAt = camel.walk(t, between(60, 900));
    const fromAWalk = between(0, 1) < 0.3;
    const run = camel.run(
      fromAWalk ? waited(haltedAt, -10, -5) : waited(haltedAt, 10, 300),
      Math.round(500 * 16 ** between(0, 1)),
    );
    t = waited(run.haltedAt, 60, 900);
    return run;
  });
  const to = waited(camel.ride(waited(t, 240, 600)), 60, 600);
  return {fixes: sampleFixes(camel.locate, {from, to, intervalS}), runs};
};
