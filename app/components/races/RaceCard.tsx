import type {Race} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import Card from '../shared/Card';
import IconTile from '../shared/IconTile';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import UnsentMark from '../shared/UnsentMark';
import StatusPill from './StatusPill';

interface RaceCardProps {
  race: Race;
}

const TILES = {
  race: {icon: Trophy, tone: 'warning'},
  training: {icon: Timer, tone: 'good'},
} as const;

const RaceCard = ({race}: RaceCardProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {roundCount: total, finishedRoundCount: finished} = race;
  return (
    <Card onPress={() => navigation.navigate('Race', {raceId: race.id})}>
      <Row gap="md">
        <IconTile {...TILES[race.kind]} />
        <View style={styles.words}>
          <Txt variant="heading" numberOfLines={2}>
            {race.name}
          </Txt>
          <Txt variant="detail" color="muted" numberOfLines={2}>
            {format.facts(format.date(race.date), race.track)}
          </Txt>
          <Row wrap style={styles.status}>
            <StatusPill status={race.status} />
            <Txt variant="caption" color="muted">
              {format.facts(
                race.kind === 'training' && t('races.kinds.training'),
                finished > 0 && finished < total
                  ? t('races.progress', {finished, total})
                  : t('races.roundCount', {count: total}),
              )}
            </Txt>
            <UnsentMark id={race.id} />
          </Row>
        </View>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  words: {flex: 1},
  status: {marginTop: space.xs},
});

export default memo(RaceCard);
