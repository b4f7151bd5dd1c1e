import type {Edit} from '../../models/edit';
import {failureOf} from '../../models/failure';
import {createBackOff, ignore} from './background';
import {canWait} from './editOrder';
import {sendEdits} from './editQueue';
import type {UserScope} from './userScope';

const MAX_RETRY_MS = 30_000;

/** Empties the queue whenever it is woken, and tries again with back-off until it is empty. */
export const keepSending = (scope: UserScope) => {
  let isSending = false;
  let isStopped = false;
  let isWoken = false;
  let hurried: Edit | undefined;

  const sendAll = async () => {
    try {
      return await sendEdits(scope, () => !isStopped);
    } catch (error) {
      const [stuck] = scope.getState().queue.unsent;
      if (stuck && canWait(stuck)) {
        await sendEdits(scope, edit => !isStopped && !canWait(edit)).catch(
          ignore,
        );
      }
      throw error;
    }
  };

  const retryLater = (error?: unknown) => {
    if (!isStopped) {
      backOff.schedule((failureOf(error).retryAfterS ?? 0) * 1000);
    }
  };

  const wake = () => {
    isWoken = isSending;
    if (isSending || isStopped) {
      return;
    }
    isSending = true;
    void sendAll()
      .then(
        held => (held.length > 0 ? retryLater() : backOff.reset()),
        retryLater,
      )
      .then(() => {
        isSending = false;
        if (isWoken) {
          wake();
        }
      });
  };

  const backOff = createBackOff(wake, MAX_RETRY_MS);

  return {
    wake,
    /** Cuts the wait short, but only once for each edit, which may itself be what breaks the link. */
    hurry: () => {
      const [next] = scope.getState().queue.unsent;
      if (next !== hurried) {
        hurried = next;
        wake();
      }
    },
    stop: () => {
      isStopped = true;
      backOff.reset();
    },
  };
};
