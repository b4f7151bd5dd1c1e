import type {MaybeId} from '../../models/records';
import {useAppSelector, useRace} from '../../redux/hooks';
import {selectRace} from '../../redux/selectors';

/** A note's race. Only one that the phone lacks is asked for, as a list may show hundreds. */
export const useLinkedRace = (raceId: MaybeId) => {
  const race = useAppSelector(state => selectRace(state, raceId));
  useRace(race ? null : raceId);
  return race;
};
