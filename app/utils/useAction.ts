import {useRef, useState} from 'react';
import {failureOf, type Failure} from '../models/failure';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  pending: boolean;
  /** Why the last run failed, until the next one or `dismiss`. */
  failure: Failure | null;
  dismiss: () => void;
}

/** Runs what a button does, once at a time however fast it is tapped. */
export const useAction = <Args extends unknown[]>(
  work: (...args: Args) => unknown,
): Action<Args> => {
  const running = useRef(false);
  const [pending, setPending] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  const attempt = async (args: Args) => {
    running.current = true;
    setPending(true);
    setFailure(null);
    try {
      await work(...args);
    } catch (error) {
      setFailure(failureOf(error));
    }
    running.current = false;
    setPending(false);
  };

  return {
    run: (...args) => {
      if (!running.current) {
        void attempt(args);
      }
    },
    pending,
    failure,
    dismiss: () => setFailure(null),
  };
};
