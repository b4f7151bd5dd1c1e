import type {Edit} from '../../models/edit';
import {failureOf} from '../../models/failure';
import {createBackOff} from './background';
import {nextToSend} from './editOrder';
import {sendEdits} from './editQueue';
import type {UserScope} from './userScope';

const MAX_RETRY_MS = 30_000;

/** Empties the queue whenever it is woken, and tries again with back-off until it is empty. */
export const keepSending = (scope: UserScope) => {
  let isSending = false;
  let isStopped = false;
  let isWoken = false;
  let hurried: Edit | undefined;

  const retryLater = (error?: unknown) =>
    backOff.schedule((failureOf(error).retryAfterS ?? 0) * 1000);

  const wake = () => {
    isWoken = isSending;
    if (isSending || isStopped) {
      return;
    }
    isSending = true;
    void sendEdits(scope, () => !isStopped)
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
      const next = nextToSend(scope.getState().queue.unsent);
      if (next !== hurried) {
        hurried = next;
        wake();
      }
    },
    stop: () => {
      isStopped = true;
      backOff.stop();
    },
  };
};
