import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {
  birthYearProblem,
  Refusal,
  type Camel,
  type CamelChanges,
  type CamelsQuery,
  type EditTime,
  type NewCamel,
} from '@midmar/core';
import {DataSource} from 'typeorm';
import {RoundDeadlines} from '../live/round-deadlines.ts';
import {Clock} from '../platform/clock.ts';
import {findOwned, findRepeat, writeAsOwner} from '../records/ownership.ts';
import {CamelEntity} from './camel.entity.ts';
import {deleteCamel} from './delete-camel.ts';
import {editCamel, findStabledCamel} from './edit-camel.ts';
import {readCamel, readCamels} from './read-camels.ts';

@Injectable()
export class CamelsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly deadlines: RoundDeadlines,
  ) {}

  list(ownerId: string, {includeDeleted}: CamelsQuery): Promise<Camel[]> {
    return readCamels(this.database.manager, ownerId, includeDeleted);
  }

  get(ownerId: string, id: string): Promise<Camel> {
    return readCamel(this.database.manager, ownerId, id);
  }

  create(ownerId: string, body: NewCamel, time: EditTime): Promise<Camel> {
    this.checkBirthYear(body);
    const {id = randomUUID(), ...profile} = body;
    return writeAsOwner(this.database, ownerId, async manager => {
      const repeat = await findRepeat(manager, CamelEntity, ownerId, body.id);
      if (repeat?.deleted) {
        throw new Refusal('not_found');
      }
      if (!repeat) {
        const createdAt = new Date(time.at);
        await manager.insert(CamelEntity, {
          ...profile,
          id,
          ownerId,
          createdAt,
          updatedAt: createdAt,
        });
      }
      return readCamel(manager, ownerId, id);
    });
  }

  update(
    ownerId: string,
    id: string,
    changes: CamelChanges,
    time: EditTime,
  ): Promise<Camel> {
    this.checkBirthYear(changes);
    return writeAsOwner(this.database, ownerId, async manager => {
      const camel = await findStabledCamel(manager, ownerId, id);
      await editCamel(manager, camel, changes, time);
      return readCamel(manager, ownerId, id);
    });
  }

  async remove(ownerId: string, id: string, time: EditTime): Promise<void> {
    await this.deadlines.settle(ownerId);
    await writeAsOwner(this.database, ownerId, async manager => {
      const camel = await findOwned(manager, CamelEntity, ownerId, id);
      if (!camel.deleted) {
        await deleteCamel(manager, camel, time);
      }
    });
  }

  private checkBirthYear({birthYear}: CamelChanges): void {
    const problem = birthYearProblem(birthYear, this.clock.now());
    if (problem) {
      throw new Refusal('invalid_input', {fields: [problem]});
    }
  }
}
