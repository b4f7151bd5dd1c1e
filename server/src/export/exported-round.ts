import type {SpeedUnit} from '@midmar/core';
import type {RaceEntity} from '../races/race.entity.ts';
import type {RoundEntity} from '../rounds/round.entity.ts';
import type {ExportWording} from './wording.ts';

/** What both formats say about a finished round. */
export interface ExportedRound {
  race: RaceEntity;
  round: RoundEntity;
  nameOf: (camelId: string) => string;
  words: ExportWording;
  speedUnit: SpeedUnit;
}
