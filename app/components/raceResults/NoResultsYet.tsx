import type {Round} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import Button from '../shared/Button';
import EmptyState from '../shared/EmptyState';
import ScrollBody from '../shared/ScrollBody';

interface NoResultsYetProps {
  round: Round;
}

const NoResultsYet = ({round: {id, raceId, status}}: NoResultsYetProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const stage = status === 'live' ? 'live' : 'draft';

  const onPress = () =>
    stage === 'live'
      ? navigation.navigate('LiveRace', {raceId, roundId: id}, {pop: true})
      : navigation.navigate('Race', {raceId}, {pop: true});

  return (
    <ScrollBody>
      <EmptyState
        icon={Flag}
        title={t(`results.${stage}.title`)}
        body={t(`results.${stage}.body`)}>
        <Button title={t(`results.${stage}.action`)} onPress={onPress} />
      </EmptyState>
    </ScrollBody>
  );
};

export default NoResultsYet;
