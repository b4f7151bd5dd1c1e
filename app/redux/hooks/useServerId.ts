import {skipToken} from '@reduxjs/toolkit/query';
import {useAppSelector} from './store';

/** The id to ask the server about. There is none while the record exists only on this phone. */
export const useServerId = (id: string | null | undefined) => {
  const isUnsent = useAppSelector(state =>
    state.queue.unsent.some(
      edit => edit.id === id && edit.kind.startsWith('create'),
    ),
  );
  return id && !isUnsent ? id : skipToken;
};
