import type {Camel} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import {useCamelClass} from '../../utils/useCamelWords';
import DevicePill from '../devices/DevicePill';
import CamelThumbnail from '../shared/CamelThumbnail';
import Card from '../shared/Card';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import UnsentMark from '../shared/UnsentMark';
import LatestRating from './LatestRating';

interface CamelRowProps {
  camel: Camel;
}

const CamelRow = ({camel}: CamelRowProps) => {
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
          {latestRating !== null && <LatestRating rating={latestRating} />}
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
