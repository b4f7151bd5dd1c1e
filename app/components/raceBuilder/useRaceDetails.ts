import {raceDetailsSchema} from '@midmar/core';
import {useState} from 'react';
import {createRace, updateRace} from '../../redux/actions/races';
import {useAppDispatch} from '../../redux/hooks';
import {changedFrom} from '../../redux/sync/editInput';
import {dayOf} from '../../utils/format';
import {useAction} from '../../utils/useAction';
import {useSchemaForm} from '../../utils/useSchemaForm';
import {useServerNow} from '../../utils/useServerNow';
import type {RaceDetails} from './DetailsCard';

interface Sequels {
  onSaved: (raceId: string) => void;
  onAddRound: (raceId: string) => void;
}

/** The builder's form. A round needs its race, so adding one saves the details first. */
export const useRaceDetails = (
  raceId: string | undefined,
  initial: Partial<RaceDetails>,
  {onSaved, onAddRound}: Sequels,
) => {
  const dispatch = useAppDispatch();
  const now = useServerNow(60_000);
  const {name = '', date = dayOf(now), track = '', kind = 'race'} = initial;
  // Changes count from what the form showed, or it would undo another phone's later edit.
  const [shown, setShown] = useState({name, date, track, kind});

  const keep = async (details: RaceDetails) => {
    const id = await dispatch(
      raceId
        ? updateRace(raceId, changedFrom(shown, details))
        : createRace(details),
    );
    setShown({...shown, ...details});
    return id;
  };

  const {form, submit} = useSchemaForm(
    raceDetailsSchema,
    shown,
    async details => onSaved(await keep(details)),
  );
  const addRound = useAction(() =>
    form.handleSubmit(async details => {
      const id = await keep(details);
      form.reset(details);
      onAddRound(id);
    })(),
  );

  return {form, submit, addRound};
};
