import type {Readable} from 'node:stream';
import {Injectable} from '@nestjs/common';
import {Refusal, type ExportQuery} from '@midmar/core';
import {Any, DataSource} from 'typeorm';
import {CamelEntity} from '../camels/camel.entity.ts';
import {RoundDeadlines} from '../live/round-deadlines.ts';
import {RaceEntity} from '../races/race.entity.ts';
import {findOwned} from '../records/ownership.ts';
import {RoundEntity} from '../rounds/round.entity.ts';
import {UserEntity} from '../users/user.entity.ts';
import {resultsCsv} from './results-csv.ts';
import {trailsGpx} from './trails-gpx.ts';
import {EXPORT_WORDING} from './wording.ts';

export const EXPORT_FORMATS = {
  csv: {type: 'text/csv', write: resultsCsv},
  gpx: {type: 'application/gpx+xml', write: trailsGpx},
};

@Injectable()
export class ExportService {
  constructor(
    private readonly database: DataSource,
    private readonly deadlines: RoundDeadlines,
  ) {}

  /** In the owner's language and speed unit. */
  async fileOf(
    ownerId: string,
    roundId: string,
    {format}: ExportQuery,
  ): Promise<{name: string; type: string; content: string | Readable}> {
    const {manager} = this.database;
    await this.deadlines.settle(ownerId);
    const round = await findOwned(manager, RoundEntity, ownerId, roundId);
    if (round.status !== 'finished') {
      throw new Refusal('round_not_finished');
    }
    const race = await findOwned(manager, RaceEntity, ownerId, round.raceId);
    const {language, speedUnit} = await manager.findOneByOrFail(UserEntity, {
      id: ownerId,
    });
    const camels = await manager.findBy(CamelEntity, {
      id: Any(round.camelIds),
      deleted: false,
    });
    const words = EXPORT_WORDING[language];
    const nameOf = (camelId: string) =>
      camels.find(({id}) => id === camelId)?.name ?? words.deletedCamel;
    const {type, write} = EXPORT_FORMATS[format];
    return {
      name: `midmar-${race.date}-round-${round.order + 1}.${format}`,
      type,
      content: await write(manager, {race, round, nameOf, words, speedUnit}),
    };
  }
}
