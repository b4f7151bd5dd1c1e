import {useTranslation} from 'react-i18next';
import {asLastTime} from '../components/quickRun/lastTime';
import QuickRunForm from '../components/quickRun/QuickRunForm';
import Screen from '../components/shared/Screen';
import Unloaded from '../components/shared/Unloaded';
import type {ScreenProps} from '../navigation/routes';
import {useAppSelector, useCamels, useRaces} from '../redux/hooks';
import {selectRacesById, selectRoundsById} from '../redux/selectors';

const QuickRunScreen = ({navigation, route}: ScreenProps<'QuickRun'>) => {
  const {t} = useTranslation();
  const {data: camels, loading} = useCamels();
  const trainings = useRaces('training');
  const races = useAppSelector(selectRacesById);
  const rounds = useAppSelector(selectRoundsById);

  if (loading || trainings.loading) {
    return (
      <Screen title={t('training.quickRun.title')}>
        <Unloaded loading failure={null} onRetry={trainings.refetch} />
      </Screen>
    );
  }
  return (
    <QuickRunForm
      remembered={asLastTime({camels, races, rounds}, route.params.camelId)}
      onStarted={({id: roundId, raceId}) =>
        navigation.replace('LiveRace', {raceId, roundId})
      }
    />
  );
};

export default QuickRunScreen;
