import {Injectable} from '@nestjs/common';
import {
  Refusal,
  type EditTime,
  type NewRace,
  type Race,
  type RaceChanges,
  type RacesQuery,
} from '@midmar/core';
import {groupBy} from 'es-toolkit';
import {Any, DataSource, type EntityManager} from 'typeorm';
import {RoundDeadlines} from '../live/round-deadlines.ts';
import {applyEdit} from '../records/apply-edit.ts';
import {
  bury,
  findOwned,
  findUnlessBuried,
  writeAsOwner,
} from '../records/ownership.ts';
import {RoundEntity} from '../rounds/round.entity.ts';
import {createRace} from './create-race.ts';
import {RaceEntity} from './race.entity.ts';
import {toRace} from './race.mapper.ts';

const roundsOf = (
  manager: EntityManager,
  races: RaceEntity[],
): Promise<Pick<RoundEntity, 'id' | 'raceId' | 'status'>[]> =>
  manager.find(RoundEntity, {
    select: {id: true, raceId: true, status: true},
    where: {raceId: Any(races.map(race => race.id))},
  });

const withProgress = async (manager: EntityManager, race: RaceEntity) =>
  toRace(race, await roundsOf(manager, [race]));

@Injectable()
export class RacesService {
  constructor(
    private readonly database: DataSource,
    private readonly deadlines: RoundDeadlines,
  ) {}

  async list(
    ownerId: string,
    {kind, limit, offset}: RacesQuery,
  ): Promise<Race[]> {
    await this.deadlines.settle(ownerId);
    const {manager} = this.database;
    const races = await manager.find(RaceEntity, {
      where: {ownerId, ...(kind && {kind})},
      order: {date: 'DESC', createdAt: 'DESC', id: 'DESC'},
      take: limit,
      skip: offset,
    });
    const rounds = groupBy(
      await roundsOf(manager, races),
      round => round.raceId,
    );
    return races.map(race => toRace(race, rounds[race.id] ?? []));
  }

  async get(ownerId: string, id: string): Promise<Race> {
    await this.deadlines.settle(ownerId);
    const {manager} = this.database;
    return withProgress(
      manager,
      await findOwned(manager, RaceEntity, ownerId, id),
    );
  }

  async create(ownerId: string, body: NewRace, time: EditTime): Promise<Race> {
    await this.deadlines.settle(ownerId);
    return writeAsOwner(this.database, ownerId, async manager =>
      withProgress(
        manager,
        await createRace(manager, ownerId, body, new Date(time.at)),
      ),
    );
  }

  async update(
    ownerId: string,
    id: string,
    changes: RaceChanges,
    time: EditTime,
  ): Promise<Race> {
    await this.deadlines.settle(ownerId);
    return writeAsOwner(this.database, ownerId, async manager => {
      const race = await findOwned(manager, RaceEntity, ownerId, id);
      await applyEdit(manager, race, changes, time);
      return withProgress(manager, race);
    });
  }

  /** The foreign keys take its rounds with it, and unlink its notes. */
  remove(ownerId: string, id: string): Promise<void> {
    return writeAsOwner(this.database, ownerId, async manager => {
      const race = await findUnlessBuried(manager, RaceEntity, ownerId, id);
      if (!race) {
        return;
      }
      const rounds = await roundsOf(manager, [race]);
      if (rounds.some(round => round.status !== 'draft')) {
        throw new Refusal('race_has_results');
      }
      await bury(manager, ownerId, [id, ...rounds.map(round => round.id)]);
      await manager.delete(RaceEntity, id);
    });
  }
}
