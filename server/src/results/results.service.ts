import {Injectable} from '@nestjs/common';
import {Refusal, type RoundStat} from '@midmar/core';
import {DataSource, In} from 'typeorm';
import {RoundDeadlines} from '../live/round-deadlines.ts';
import {RoundEntity} from '../rounds/round.entity.ts';
import {NEW_BEST_SQL, toRoundStat, type JudgedResult} from './result.mapper.ts';

@Injectable()
export class ResultsService {
  constructor(
    private readonly database: DataSource,
    private readonly deadlines: RoundDeadlines,
  ) {}

  /** In the order of `roundIds`, each round's winner first. */
  async statsOf(ownerId: string, roundIds: string[]): Promise<RoundStat[]> {
    const owned = await this.database.manager.countBy(RoundEntity, {
      ownerId,
      id: In(roundIds),
    });
    if (owned < roundIds.length) {
      throw new Refusal('not_found');
    }
    await this.deadlines.settle(ownerId);
    const results = await this.database.query<JudgedResult[]>(
      `SELECT result.*, ${NEW_BEST_SQL} FROM results result
       WHERE "roundId" = ANY($1) ORDER BY array_position($1, "roundId"), rank`,
      [roundIds],
    );
    return results.map(toRoundStat);
  }
}
