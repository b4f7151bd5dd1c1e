import type {
  CamelChanges,
  DeviceChanges,
  NewCamel,
  NewNote,
  NewRace,
  NewRound,
  NewSupportMessage,
  NoteChanges,
  RaceChanges,
  RoundChanges,
  UserChanges,
} from '@midmar/core';
import type {Failure} from './failure';

/** One change that can be made offline. `id` is the record's. */
export type Edit = {id: string} & (
  | {kind: 'createCamel'; content: NewCamel}
  | {kind: 'updateCamel'; content: CamelChanges}
  | {kind: 'deleteCamel'}
  | {kind: 'setPhoto'; photoUrl: string}
  | {kind: 'removePhoto'}
  | {kind: 'createNote'; camelId: string; content: NewNote}
  | {kind: 'updateNote'; camelId: string; content: NoteChanges}
  | {kind: 'deleteNote'; camelId: string}
  | {kind: 'createRace'; content: NewRace}
  | {kind: 'updateRace'; content: RaceChanges}
  | {kind: 'deleteRace'}
  | {kind: 'createRound'; content: NewRound & {order: number}}
  | {kind: 'updateRound'; content: RoundChanges}
  | {kind: 'deleteRound'}
  | {kind: 'updateDevice'; content: DeviceChanges}
  | {kind: 'updatePreferences'; content: UserChanges}
  | {kind: 'sendSupportMessage'; content: NewSupportMessage}
);

export type QueuedEdit = Edit & {
  editId: string;
  /** Epoch milliseconds on the server's clock. It rises strictly along the queue. */
  editedAt: number;
  /** The name of the camel, race, round or device concerned, which may be gone by now. Else empty. */
  label: string;
};

export type RefusedEdit = QueuedEdit & {failure: Failure};
