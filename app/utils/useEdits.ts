import {useState} from 'react';
import {failureOf, type Failure} from '../models/failure';
import {useAppDispatch} from '../redux/hooks';
import type {AppThunk} from '../redux/store/thunk';

/** For controls that save as they are touched. Unlike `useAction`, it drops no tap. */
export const useEdits = () => {
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<Failure | null>(null);
  return {
    save: (edit: AppThunk<Promise<unknown>>) =>
      void dispatch(edit).catch((error: unknown) =>
        setFailure(failureOf(error)),
      ),
    failure,
    dismiss: () => setFailure(null),
  };
};
