import type {Round} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../shared/Button';
import Card from '../shared/Card';
import ReadinessRows from './ReadinessRows';
import RoundTitle from './RoundTitle';

interface OpenRoundCardProps {
  round: Round;
}

/** The round about to start. */
const OpenRoundCard = ({round}: OpenRoundCardProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: roundId, raceId, camelIds} = round;
  return (
    <Card style={styles.card}>
      <RoundTitle round={round} next />
      <ReadinessRows camelIds={camelIds} />
      <Button
        kind="quiet"
        title={t('races.round.editTitle')}
        onPress={() => navigation.navigate('RoundForm', {raceId, roundId})}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: 0},
});

export default OpenRoundCard;
