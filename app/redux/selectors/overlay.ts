import {
  raceProgressOf,
  type Camel,
  type Device,
  type Note,
  type Race,
  type Round,
} from '@midmar/core';
import {greatest, sum} from 'd3-array';
import type {QueuedEdit} from '../../models/edit';
import type {Table} from '../../models/records';
import {createDraft, type Draft} from '../slices/draft';

/** What an unsent edit will do to a table once the server has it. */
type Overlay<Row> = (rows: Draft<Row>, edit: QueuedEdit) => void;

const add = <Row extends {id: string}>(rows: Draft<Row>, row: Row) => {
  if (!rows.get(row.id)) {
    rows.set(row.id, row);
  }
};

const change = <Row>(
  rows: Draft<Row>,
  id: string,
  changesTo: (row: Row) => Partial<Row>,
) => {
  const row = rows.get(id);
  if (row) {
    rows.set(id, {...row, ...changesTo(row)});
  }
};

const overlaid = <Row>(
  table: Table<Row>,
  edits: QueuedEdit[],
  overlay: Overlay<Row>,
): Table<Row> => {
  const rows = createDraft(table);
  edits.forEach(edit => overlay(rows, edit));
  return rows.table();
};

const madeBy = ({id, editedAt}: QueuedEdit) => ({
  id,
  createdAt: new Date(editedAt).toISOString(),
});

const BARE_CAMEL = {
  photoUrl: null,
  deviceId: null,
  latestRating: null,
  averageRating: null,
  noteCount: 0,
};

export const asDeleted = (camel: Camel): Camel => ({
  ...camel,
  ...BARE_CAMEL,
  deleted: true,
});

export const overlayCamels = (
  table: Table<Camel>,
  edits: QueuedEdit[],
  ownerId: string,
) =>
  overlaid(table, edits, (camels, edit) => {
    if (edit.kind === 'createCamel') {
      const {content} = edit;
      add(camels, {
        ...content,
        ...BARE_CAMEL,
        ...madeBy(edit),
        ownerId,
        birthYear: content.birthYear ?? null,
        breed: content.breed ?? null,
        registrationNo: content.registrationNo ?? null,
        microchipNo: content.microchipNo ?? null,
        ownerLabel: content.ownerLabel ?? null,
        deleted: false,
        updatedAt: madeBy(edit).createdAt,
      });
    } else if (edit.kind === 'updateCamel') {
      change(camels, edit.id, () => edit.content);
    } else if (edit.kind === 'deleteCamel') {
      change(camels, edit.id, asDeleted);
    } else if (edit.kind === 'setPhoto') {
      change(camels, edit.id, () => ({photoUrl: edit.photoUrl}));
    } else if (edit.kind === 'removePhoto') {
      change(camels, edit.id, () => ({photoUrl: null}));
    }
  });

/** The notes that named a race, as they are once it is deleted. */
export const unlinked = (notes: Note[], raceId: string): Note[] =>
  notes
    .filter(note => note.raceId === raceId)
    .map(note => ({...note, raceId: null}));

export const overlayNotes = (
  table: Table<Note>,
  edits: QueuedEdit[],
  ownerId: string,
) =>
  overlaid(table, edits, (notes, edit) => {
    if (edit.kind === 'createNote') {
      const {camelId, rating, text = '', raceId = null} = edit.content;
      add(notes, {...madeBy(edit), ownerId, camelId, rating, text, raceId});
    } else if (edit.kind === 'updateNote') {
      change(notes, edit.id, () => edit.content);
    } else if (edit.kind === 'deleteNote') {
      notes.set(edit.id, undefined);
    } else if (edit.kind === 'deleteRace') {
      unlinked(Object.values(notes.table()), edit.id).forEach(note =>
        notes.set(note.id, note),
      );
    }
  });

export const overlayDevices = (table: Table<Device>, edits: QueuedEdit[]) =>
  overlaid(table, edits, (devices, edit) => {
    if (edit.kind !== 'updateDevice' || !devices.get(edit.id)) {
      return;
    }
    const {content} = edit;
    if (content.camelId) {
      Object.values(devices.table())
        .filter(device => device.camelId === content.camelId)
        .forEach(({id}) => change(devices, id, () => ({camelId: null})));
    }
    change(devices, edit.id, ({settings}) => ({
      ...content,
      settings: {...settings, ...content.settings},
    }));
  });

export const overlayRaces = (
  table: Table<Race>,
  edits: QueuedEdit[],
  ownerId: string,
) =>
  overlaid(table, edits, (races, edit) => {
    if (edit.kind === 'createRace') {
      const {name, date, track = '', kind = 'race'} = edit.content;
      add(races, {
        ...madeBy(edit),
        ...raceProgressOf([]),
        ownerId,
        name,
        date,
        track,
        kind,
      });
    } else if (edit.kind === 'updateRace') {
      change(races, edit.id, () => edit.content);
    } else if (edit.kind === 'deleteRace') {
      races.set(edit.id, undefined);
    }
  });

export const overlayRounds = (table: Table<Round>, edits: QueuedEdit[]) =>
  overlaid(table, edits, (rounds, edit) => {
    const isDraft = rounds.get(edit.id)?.status === 'draft';
    if (edit.kind === 'createRound') {
      add<Round>(rounds, {
        ...edit.content,
        ...madeBy(edit),
        status: 'draft',
        startedAt: null,
        endedAt: null,
      });
    } else if (edit.kind === 'updateRound' && isDraft) {
      change(rounds, edit.id, () => edit.content);
    } else if (edit.kind === 'deleteRound' && isDraft) {
      rounds.set(edit.id, undefined);
    }
  });

/** Moves the server's ratings by the difference, since the phone may not hold the camel's older notes. */
export const rerated = (
  camel: Camel,
  before: Note[] = [],
  after: Note[] = [],
): Camel => {
  const starsOf = (notes: Note[]) => sum(notes, note => note.rating);
  const unheldCount = Math.max(0, camel.noteCount - before.length);
  const unheldStars =
    unheldCount > 0
      ? Math.round((camel.averageRating ?? 0) * camel.noteCount) -
        starsOf(before)
      : 0;
  const noteCount = unheldCount + after.length;
  return {
    ...camel,
    noteCount,
    averageRating:
      noteCount > 0 ? (unheldStars + starsOf(after)) / noteCount : null,
    latestRating: greatest(after, note => note.createdAt)?.rating ?? null,
  };
};
