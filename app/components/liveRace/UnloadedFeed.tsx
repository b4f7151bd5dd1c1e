import type {Failure} from '../../models/failure';
import {useAppDispatch} from '../../redux/hooks';
import {nudgeRound} from '../../redux/sync/followRound';
import Unloaded from '../shared/Unloaded';

interface UnloadedFeedProps {
  roundId: string;
  failure: Failure | null;
}

const UnloadedFeed = ({roundId, failure}: UnloadedFeedProps) => {
  const dispatch = useAppDispatch();
  return (
    <Unloaded
      loading={!failure}
      failure={failure}
      onRetry={() => dispatch(nudgeRound(roundId))}
    />
  );
};

export default UnloadedFeed;
