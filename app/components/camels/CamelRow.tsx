import type {Camel} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import {useCamelClass} from '../../utils/useCamelWords';
import DevicePill from '../devices/DevicePill';
import CamelThumbnail from '../shared/CamelThumbnail';
import Card from '../shared/Card';
import Icon from '../shared/Icon';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import UnsentMark from '../shared/UnsentMark';

interface CamelRowProps {
  camel: Camel;
}

const CamelRow = ({camel}: CamelRowProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, name, deviceId, latestRating} = camel;
  return (
    <Card
      onPress={() => navigation.navigate('CamelDetail', {camelId: id})}
      style={styles.card}>
      <CamelThumbnail camel={camel} size={68} />
      <View style={styles.words}>
        <Row>
          <Txt variant="heading" style={styles.words}>
            {name}
          </Txt>
          {latestRating !== null && (
            <Row
              gap="xs"
              role="img"
              aria-label={t('camels.latestRating', {rating: latestRating})}>
              <Icon icon={Star} color="gold" size={18} filled />
              <Txt weight="bold">{latestRating}</Txt>
            </Row>
          )}
        </Row>
        <Txt variant="detail" color="muted">
          {useCamelClass(camel)}
        </Txt>
        <Row wrap gap="xs" style={styles.pills}>
          <DevicePill deviceId={deviceId} />
          <UnsentMark id={id} />
        </Row>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: space.md},
  words: {flex: 1},
  pills: {marginTop: 2},
});

export default memo(CamelRow);
