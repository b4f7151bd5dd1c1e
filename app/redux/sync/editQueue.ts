import uuid from 'react-native-uuid';
import type {Edit, QueuedEdit} from '../../models/edit';
import {
  ApiFailure,
  failureOf,
  refusal,
  type FailureCode,
} from '../../models/failure';
import {editStamped} from '../slices/clockSlice';
import {editQueued, editRefused} from '../slices/queueSlice';
import type {RootState} from '../store/state';
import {ignore} from './background';
import {mustFollow, nextToSend} from './editOrder';
import {requestEdit} from './editRequests';
import {photoPath} from './photoFiles';
import {acceptWrite, asUser, runOnce, type UserScope} from './userScope';

type NewEdit = Edit & Pick<QueuedEdit, 'label'> & {editId?: string};

/** These say nothing against the edit itself, so it stays in the queue. */
const PASSING: FailureCode[] = [
  'offline',
  'timeout',
  'too_many_requests',
  'internal',
  'unavailable',
  'unauthorized',
];

const nextStamp = ({clock, queue}: RootState) =>
  Math.max(
    Date.now() + clock.offsetMs,
    clock.stampFloor + 1,
    (queue.unsent.at(-1)?.editedAt ?? 0) + 1,
  );

/**
 * A thunk that stamps an edit, stores it, and only then shows it. `make` sees
 * every earlier edit. It resolves with the record's id.
 */
export const queueEdit = (
  make: (state: RootState, scope: UserScope) => NewEdit | Promise<NewEdit>,
) =>
  asUser(scope =>
    scope.inEditOrder(async () => {
      const edit = await make(scope.getState(), scope);
      if (!('content' in edit) || Object.keys(edit.content).length > 0) {
        const editedAt = nextStamp(scope.getState());
        const queued = {editId: uuid.v4(), ...edit, editedAt};
        await scope.storage.saveEdit(queued);
        scope.dispatch(editStamped(editedAt));
        scope.dispatch(editQueued(queued));
      }
      return edit.id;
    }),
  );

export const removeStoredEdit = async (scope: UserScope, edit: QueuedEdit) => {
  await scope.storage.removeEdit(edit.editId);
  if (edit.kind === 'setPhoto') {
    const path = photoPath(scope, edit.photoUrl);
    await scope.services.files.remove(path).catch(ignore);
  }
};

const settle = async (scope: UserScope, edit: QueuedEdit) => {
  try {
    acceptWrite(scope, await requestEdit(scope, edit), edit.editId);
  } catch (error) {
    const failure = failureOf(error);
    if (PASSING.includes(failure.code) || !scope.isCurrent()) {
      throw error;
    }
    await scope.storage.saveEdit({...edit, failure}).catch(ignore);
    scope.dispatch(editRefused({...edit, failure}));
    return;
  }
  // The cache first: if the app dies in between, the edit is only sent again.
  await scope.storage.saveCache(scope.getState().records).catch(ignore);
  await removeStoredEdit(scope, edit).catch(ignore);
};

/**
 * Sends the unsent edits that match, one at a time, and rejects when none can get through.
 * A 500 may befall one edit for ever, so it goes on, and resolves with those that it held back.
 */
export const sendEdits = async (
  scope: UserScope,
  matches: (edit: QueuedEdit) => boolean,
) => {
  const held = new Set<QueuedEdit>();
  for (;;) {
    const {unsent} = scope.getState().queue;
    const edit = nextToSend(
      unsent.filter(each => !held.has(each) && matches(each)),
    );
    if (!edit) {
      return [...held];
    }
    if ([...held].some(earlier => mustFollow(edit, earlier))) {
      held.add(edit);
      continue;
    }
    try {
      await runOnce(scope, edit.editId, () => settle(scope, edit));
    } catch (error) {
      if (failureOf(error).code !== 'internal') {
        throw error;
      }
      held.add(edit);
    }
  }
};

/** Sends the edits that an action needs ahead of the rest. Rejects unless the server takes each vital one. */
export const sendFirst = async (
  scope: UserScope,
  isNeeded: (edit: Edit) => boolean,
  isVital = isNeeded,
) => {
  // In turn, so that an edit still on its way into storage is counted.
  const vitalIds = await scope.inEditOrder(() =>
    scope
      .getState()
      .queue.unsent.filter(edit => isNeeded(edit) && isVital(edit))
      .map(edit => edit.editId),
  );
  const held = await sendEdits(scope, isNeeded);
  if (held.some(edit => vitalIds.includes(edit.editId))) {
    throw refusal('internal');
  }
  const refused = scope
    .getState()
    .queue.refused.find(edit => vitalIds.includes(edit.editId));
  if (refused) {
    throw new ApiFailure(refused.failure);
  }
};
