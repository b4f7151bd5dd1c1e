import type {Round} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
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
      <View>
        <ReadinessRows camelIds={camelIds} />
        <Button
          kind="quiet"
          title={t('races.round.editTitle')}
          onPress={() => navigation.navigate('RoundForm', {raceId, roundId})}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.sm, paddingBottom: 0},
});

export default OpenRoundCard;
