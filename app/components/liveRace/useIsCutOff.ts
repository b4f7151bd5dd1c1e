import {useEffect, useState} from 'react';
import type {LiveFeed} from '../../models/feed';
import {useAppSelector} from '../../redux/hooks';
import {useIsWatched} from '../../redux/hooks/useIsWatched';
import {selectIsOffline} from '../../redux/selectors';

/** Three polls. On a weak signal a request hangs for much longer before it fails. */
const OVERDUE_MS = 6000;

/** Whether the phone has stopped hearing from the server. */
export const useIsCutOff = ({lastUpdateAt, failure}: LiveFeed): boolean => {
  const isOffline = useAppSelector(selectIsOffline);
  const isWatched = useIsWatched();
  const [overdueSince, setOverdueSince] = useState<number | null>();

  useEffect(() => {
    if (!isWatched) {
      return undefined;
    }
    const timer = setTimeout(() => setOverdueSince(lastUpdateAt), OVERDUE_MS);
    return () => clearTimeout(timer);
  }, [lastUpdateAt, isWatched]);

  return isOffline || failure !== null || overdueSince === lastUpdateAt;
};
