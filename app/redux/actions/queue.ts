import {editDiscarded} from '../slices/queueSlice';
import type {RootState} from '../store/state';
import {existing} from '../sync/editInput';
import {queueEdit, removeStoredEdit} from '../sync/editQueue';
import {asUser} from '../sync/userScope';

const refusedEdit = (state: RootState, editId: string) =>
  existing(state.queue.refused.find(edit => edit.editId === editId));

/** Puts a refused edit at the end of the queue, as if it were made now. */
export const retryEdit = (editId: string) =>
  queueEdit(state => {
    const {failure, ...edit} = refusedEdit(state, editId);
    return edit;
  });

export const discardEdit = (editId: string) =>
  asUser(scope =>
    scope.inEditOrder(async () => {
      await removeStoredEdit(scope, refusedEdit(scope.getState(), editId));
      scope.dispatch(editDiscarded(editId));
    }),
  );
