import type {Round} from '@midmar/core';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import RaceAction from '../components/race/RaceAction';
import RoundList from '../components/race/RoundList';
import IconButton from '../components/shared/IconButton';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import Unloaded from '../components/shared/Unloaded';
import {useFormat} from '../context/FormatContext';
import type {ScreenProps} from '../navigation/routes';
import {useAppSelector, useMissingCamels, useRace} from '../redux/hooks';
import {selectRoundsOfRace} from '../redux/selectors';

const RaceScreen = ({navigation, route}: ScreenProps<'Race'>) => {
  const {raceId} = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const {data: race, loading, failure, refetch} = useRace(raceId);
  const rounds = useAppSelector(state => selectRoundsOfRace(state, raceId));
  const [tappedId, setTappedId] = useState<string>();

  const drafts = rounds.filter(({status}) => status === 'draft');
  const next = drafts.find(({id}) => id === tappedId) ?? drafts[0];
  const live = rounds.find(({status}) => status === 'live');
  useMissingCamels(rounds.flatMap(round => round.camelIds));

  const onOpen = ({id: roundId, status}: Round) => {
    if (status === 'draft') {
      setTappedId(roundId);
    } else {
      const screen = status === 'live' ? 'LiveRace' : 'RaceResults';
      navigation.navigate(screen, {raceId, roundId});
    }
  };

  if (!race) {
    return (
      <Screen title={t('races.title')}>
        <ScrollBody>
          <Unloaded loading={loading} failure={failure} onRetry={refetch} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      title={race.name}
      subtitle={format.facts(race.track, format.date(race.date))}
      actions={
        <IconButton
          icon={Pencil}
          color="white"
          label={t('races.page.edit')}
          onPress={() => navigation.navigate('RaceBuilder', {raceId})}
        />
      }>
      <RoundList rounds={rounds} openId={next?.id} onPress={onOpen} />
      <RaceAction
        raceId={raceId}
        round={live ?? next ?? rounds.at(-1)}
        onOpen={onOpen}
      />
    </Screen>
  );
};

export default RaceScreen;
