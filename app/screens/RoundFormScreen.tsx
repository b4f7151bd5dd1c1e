import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {planSchema} from '../components/raceBuilder/plan';
import PlanEditor from '../components/raceBuilder/PlanEditor';
import DiscardGuard from '../components/shared/DiscardGuard';
import SubmitButton from '../components/shared/SubmitButton';
import type {ScreenProps} from '../navigation/routes';
import {createRound, updateRound} from '../redux/actions/races';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectRace, selectRound} from '../redux/selectors';
import {changedFrom} from '../redux/sync/editInput';
import {useSchemaForm} from '../utils/useSchemaForm';

const RoundFormScreen = ({navigation, route}: ScreenProps<'RoundForm'>) => {
  const {raceId, roundId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const race = useAppSelector(state => selectRace(state, raceId));
  const round = useAppSelector(state => selectRound(state, roundId));
  const number = (race?.roundCount ?? 0) + 1;
  const [shown] = useState({
    name: round?.name ?? t('races.round.defaultName', {number}),
    distanceM: round?.distanceM ?? '',
    camelIds: round?.camelIds ?? [],
  });

  const {form, submit} = useSchemaForm(planSchema, shown, async plan => {
    await dispatch(
      roundId
        ? updateRound(roundId, changedFrom(shown, plan))
        : createRound({...plan, raceId}),
    );
    navigation.goBack();
  });

  return (
    <PlanEditor
      title={t(roundId ? 'races.round.editTitle' : 'races.round.newTitle')}
      subtitle={race?.name}
      control={form.control}>
      <SubmitButton title={t('races.round.save')} action={submit} />
      <DiscardGuard active={form.formState.isDirty && !submit.pending} />
    </PlanEditor>
  );
};

export default RoundFormScreen;
