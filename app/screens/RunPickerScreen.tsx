import {useTranslation} from 'react-i18next';
import RunChoices from '../components/compare/RunChoices';
import CamelPickerList from '../components/shared/CamelPickerList';
import Screen from '../components/shared/Screen';
import type {ScreenProps} from '../navigation/routes';
import {useAppSelector} from '../redux/hooks';
import {selectCamels} from '../redux/selectors';
import {useCamelNames} from '../utils/useCamelWords';

/** Adds a run to a comparison in two steps: a camel, then one of its runs. */
const RunPickerScreen = ({navigation, route}: ScreenProps<'RunPicker'>) => {
  const {runs, camelId} = route.params;
  const {t} = useTranslation();
  const nameOf = useCamelNames();
  const camels = useAppSelector(selectCamels);
  return (
    <Screen
      title={t('compare.add')}
      subtitle={camelId ? nameOf(camelId) : t('compare.pickCamel')}>
      {camelId ? (
        <RunChoices
          camelId={camelId}
          taken={runs}
          onPick={({roundId}) =>
            navigation.popTo('Compare', {runs: [...runs, {roundId, camelId}]})
          }
        />
      ) : (
        <CamelPickerList
          camels={camels}
          onPress={({id}) => navigation.push('RunPicker', {runs, camelId: id})}
        />
      )}
    </Screen>
  );
};

export default RunPickerScreen;
