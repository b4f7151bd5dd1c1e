import {Injectable} from '@nestjs/common';
import {
  mergeEdit,
  Refusal,
  type EditTime,
  type NewRound,
  type Round,
  type RoundChanges,
  type RoundsQuery,
} from '@midmar/core';
import {isEqual} from 'es-toolkit';
import {Any, DataSource} from 'typeorm';
import {RoundDeadlines} from '../live/round-deadlines.ts';
import {RaceEntity} from '../races/race.entity.ts';
import {applyEdit} from '../records/apply-edit.ts';
import {
  bury,
  findOwned,
  findUnlessBuried,
  writeAsOwner,
} from '../records/ownership.ts';
import {createRound} from './create-round.ts';
import {lineUp} from './line-up.ts';
import {RoundEntity} from './round.entity.ts';
import {toRound} from './round.mapper.ts';

const wouldChange = (
  round: RoundEntity,
  changes: RoundChanges,
  time: EditTime,
) => {
  const {winning} = mergeEdit(round.editStamps, changes, time);
  const current = toRound(round);
  return !isEqual({...current, ...winning}, current);
};

/** Rounds as the builder sees them. Starting and ending are the live module's. */
@Injectable()
export class RoundsService {
  constructor(
    private readonly database: DataSource,
    private readonly deadlines: RoundDeadlines,
  ) {}

  async list(
    ownerId: string,
    {raceId, status, limit, offset}: RoundsQuery,
  ): Promise<Round[]> {
    await this.deadlines.settle(ownerId);
    const rounds = await this.database.manager
      .createQueryBuilder(RoundEntity, 'round')
      .innerJoin(
        RaceEntity,
        'race',
        'race.id = round.raceId AND race.ownerId = :ownerId',
        {ownerId},
      )
      .where({
        ...(raceId && {raceId: Any(raceId)}),
        ...(status && {status}),
      })
      .orderBy({
        'race.date': 'DESC',
        'race.createdAt': 'DESC',
        'race.id': 'DESC',
        'round.order': 'ASC',
        'round.createdAt': 'ASC',
        'round.id': 'ASC',
      })
      .limit(limit)
      .offset(offset)
      .getMany();
    return rounds.map(toRound);
  }

  async get(ownerId: string, id: string): Promise<Round> {
    await this.deadlines.settle(ownerId);
    return toRound(
      await findOwned(this.database.manager, RoundEntity, ownerId, id),
    );
  }

  async create(
    ownerId: string,
    body: NewRound,
    time: EditTime,
  ): Promise<Round> {
    await this.deadlines.settle(ownerId);
    return writeAsOwner(this.database, ownerId, async manager =>
      toRound(await createRound(manager, ownerId, body, new Date(time.at))),
    );
  }

  /** An edit resent after Start is no error, as long as it changes nothing. */
  async update(
    ownerId: string,
    id: string,
    body: RoundChanges,
    time: EditTime,
  ): Promise<Round> {
    await this.deadlines.settle(ownerId);
    return writeAsOwner(this.database, ownerId, async manager => {
      const round = await findOwned(manager, RoundEntity, ownerId, id);
      const changes = {
        ...body,
        camelIds:
          body.camelIds && (await lineUp(manager, ownerId, body.camelIds)),
      };
      if (round.status === 'draft') {
        await applyEdit(manager, round, changes, time);
      } else if (wouldChange(round, changes, time)) {
        throw new Refusal('round_not_draft');
      }
      return toRound(round);
    });
  }

  remove(ownerId: string, id: string): Promise<void> {
    return writeAsOwner(this.database, ownerId, async manager => {
      const round = await findUnlessBuried(manager, RoundEntity, ownerId, id);
      if (!round) {
        return;
      }
      if (round.status !== 'draft') {
        throw new Refusal('round_not_draft');
      }
      await bury(manager, ownerId, [id]);
      await manager.delete(RoundEntity, id);
    });
  }
}
