import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import type {
  EditTime,
  NewNote,
  Note,
  NoteChanges,
  NotesQuery,
} from '@midmar/core';
import {DataSource, type EntityManager} from 'typeorm';
import {CamelEntity} from '../camels/camel.entity.ts';
import {findStabledCamel} from '../camels/edit-camel.ts';
import {RaceEntity} from '../races/race.entity.ts';
import {applyEdit} from '../records/apply-edit.ts';
import {
  bury,
  findOwned,
  findRepeat,
  findUnlessBuried,
  writeAsOwner,
} from '../records/ownership.ts';
import {NoteEntity} from './note.entity.ts';
import {toNote} from './note.mapper.ts';

/** A race that was deleted since an offline note named it costs the link, and not the note. */
const linkTo = async (
  manager: EntityManager,
  ownerId: string,
  raceId: string,
): Promise<string | null> =>
  (await findUnlessBuried(manager, RaceEntity, ownerId, raceId))?.id ?? null;

@Injectable()
export class NotesService {
  constructor(private readonly database: DataSource) {}

  async list(
    ownerId: string,
    {camelId, limit, offset}: NotesQuery,
  ): Promise<Note[]> {
    const {manager} = this.database;
    if (camelId) {
      await findOwned(manager, CamelEntity, ownerId, camelId);
    }
    const notes = await manager.find(NoteEntity, {
      where: {ownerId, ...(camelId && {camelId})},
      order: {createdAt: 'DESC', arrival: 'DESC'},
      take: limit,
      skip: offset,
    });
    return notes.map(toNote);
  }

  async get(ownerId: string, id: string): Promise<Note> {
    return toNote(
      await findOwned(this.database.manager, NoteEntity, ownerId, id),
    );
  }

  create(
    ownerId: string,
    {id, camelId, rating, text = '', raceId = null}: NewNote,
    time: EditTime,
  ): Promise<Note> {
    return writeAsOwner(this.database, ownerId, async manager => {
      const repeat = await findRepeat(manager, NoteEntity, ownerId, id);
      if (repeat) {
        return toNote(repeat);
      }
      await findStabledCamel(manager, ownerId, camelId);
      const note = manager.create(NoteEntity, {
        id: id ?? randomUUID(),
        ownerId,
        camelId,
        raceId: raceId && (await linkTo(manager, ownerId, raceId)),
        rating,
        text,
        createdAt: new Date(time.at),
      });
      await manager.insert(NoteEntity, note);
      return toNote(note);
    });
  }

  update(
    ownerId: string,
    id: string,
    changes: NoteChanges,
    time: EditTime,
  ): Promise<Note> {
    return writeAsOwner(this.database, ownerId, async manager => {
      const note = await findOwned(manager, NoteEntity, ownerId, id);
      const raceId =
        changes.raceId && (await linkTo(manager, ownerId, changes.raceId));
      await applyEdit(manager, note, {...changes, raceId}, time);
      return toNote(note);
    });
  }

  remove(ownerId: string, id: string): Promise<void> {
    return writeAsOwner(this.database, ownerId, async manager => {
      if (await findUnlessBuried(manager, NoteEntity, ownerId, id)) {
        await bury(manager, ownerId, [id]);
        await manager.delete(NoteEntity, id);
      }
    });
  }
}
