import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import DeleteRace from '../components/raceBuilder/DeleteRace';
import DetailsCard from '../components/raceBuilder/DetailsCard';
import PlannedRounds from '../components/raceBuilder/PlannedRounds';
import {useRaceDetails} from '../components/raceBuilder/useRaceDetails';
import DiscardGuard from '../components/shared/DiscardGuard';
import PinnedFooter from '../components/shared/PinnedFooter';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import SectionTitle from '../components/shared/SectionTitle';
import SubmitButton from '../components/shared/SubmitButton';
import type {ScreenProps} from '../navigation/routes';
import {deleteRace} from '../redux/actions/races';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectRace, selectRoundsOfRace} from '../redux/selectors';

const RaceBuilderScreen = ({navigation, route}: ScreenProps<'RaceBuilder'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [raceId, setRaceId] = useState(route.params.raceId);
  const [deleting, setDeleting] = useState(false);
  const race = useAppSelector(state => selectRace(state, raceId));
  const rounds = useAppSelector(state => selectRoundsOfRace(state, raceId));

  const {form, submit, addRound} = useRaceDetails(
    raceId,
    race ?? route.params,
    {
      onSaved: id => navigation.popTo('Race', {raceId: id}),
      onAddRound: id => {
        setRaceId(id);
        navigation.navigate('RoundForm', {raceId: id});
      },
    },
  );

  const onDelete = async (id: string) => {
    setDeleting(true);
    try {
      await dispatch(deleteRace(id));
      navigation.popToTop();
    } finally {
      setDeleting(false);
    }
  };

  return (
    <Screen
      title={t(
        route.params.raceId ? 'races.page.edit' : 'races.builder.newTitle',
      )}
      subtitle={race?.name}>
      <ScrollBody>
        <DetailsCard control={form.control} />
        <SectionTitle title={t('races.builder.rounds')} />
        <PlannedRounds rounds={rounds} />
        <SubmitButton
          kind="outline"
          icon={Plus}
          title={t('races.builder.addRound')}
          action={addRound}
        />
        {race && <DeleteRace race={race} onDelete={() => onDelete(race.id)} />}
      </ScrollBody>
      <PinnedFooter>
        <SubmitButton title={t('races.builder.save')} action={submit} />
      </PinnedFooter>
      <DiscardGuard
        active={form.formState.isDirty && !submit.pending && !deleting}
      />
    </Screen>
  );
};

export default RaceBuilderScreen;
