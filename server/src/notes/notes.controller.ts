import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  newNoteSchema,
  noteChangesSchema,
  noteSchema,
  notesQuerySchema,
  type EditTime,
  type NewNote,
  type Note,
  type NoteChanges,
  type NotesQuery,
} from '@midmar/core';
import {OwnerId} from '../auth/access.ts';
import {EditedAt, PathId, Replies, RepliesEmpty} from '../http/decorators.ts';
import {NotesService} from './notes.service.ts';

@Controller('notes')
export class NotesController {
  constructor(private readonly notes: NotesService) {}

  @Get()
  @Replies(noteSchema.array())
  list(
    @OwnerId() ownerId: string,
    @Query({schema: notesQuerySchema}) query: NotesQuery,
  ): Promise<Note[]> {
    return this.notes.list(ownerId, query);
  }

  @Get(':id')
  @Replies(noteSchema)
  get(@OwnerId() ownerId: string, @PathId() id: string): Promise<Note> {
    return this.notes.get(ownerId, id);
  }

  @Post()
  @Replies(noteSchema, HttpStatus.CREATED)
  create(
    @OwnerId() ownerId: string,
    @Body({schema: newNoteSchema}) body: NewNote,
    @EditedAt() time: EditTime,
  ): Promise<Note> {
    return this.notes.create(ownerId, body, time);
  }

  @Put(':id')
  @Replies(noteSchema)
  update(
    @OwnerId() ownerId: string,
    @PathId() id: string,
    @Body({schema: noteChangesSchema}) changes: NoteChanges,
    @EditedAt() time: EditTime,
  ): Promise<Note> {
    return this.notes.update(ownerId, id, changes, time);
  }

  @Delete(':id')
  @RepliesEmpty()
  remove(@OwnerId() ownerId: string, @PathId() id: string): Promise<void> {
    return this.notes.remove(ownerId, id);
  }
}
