import {createHash} from 'node:crypto';
import {randomLcg, randomNormal, randomUniform} from 'd3-random';

export type Seed = number | string;

export interface Chance {
  between: (min: number, max: number) => number;
  normal: (sigma: number) => number;
}

/** Hashed, because a linear generator gives neighbouring seeds related draws. */
export const chanceOf = (...seeds: Seed[]): Chance => {
  const source = randomLcg(
    createHash('sha256').update(seeds.join()).digest().readUInt32BE(),
  );
  const standard = randomNormal.source(source)();
  return {
    between: (min, max) => randomUniform.source(source)(min, max)(),
    normal: sigma => standard() * sigma,
  };
};
