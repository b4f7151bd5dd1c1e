import type {Device} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import {useAppSelector} from '../../redux/hooks';
import {selectCamel} from '../../redux/selectors';
import Button from '../shared/Button';
import CamelThumbnail from '../shared/CamelThumbnail';
import Card from '../shared/Card';
import ListRow from '../shared/ListRow';
import Row from '../shared/Row';
import Txt from '../shared/Txt';

interface FittingCardProps {
  device: Device;
}

const FittingCard = ({device: {id: deviceId, camelId}}: FittingCardProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const camel = useAppSelector(state => selectCamel(state, camelId));
  const onChoose = () => navigation.navigate('FitDevice', {deviceId});

  if (!camel) {
    return (
      <Card>
        <ListRow
          title={t('devices.notFitted')}
          detail={t('devices.detail.fitBody')}
        />
        <Button title={t('devices.detail.fit')} onPress={onChoose} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Row wrap style={styles.line}>
        <Row gap="md" style={styles.camel}>
          <CamelThumbnail camel={camel} />
          <View style={styles.words}>
            <Txt variant="detail" color="muted">
              {t('devices.detail.fittedTo')}
            </Txt>
            <Txt variant="heading">{camel.name}</Txt>
          </View>
        </Row>
        <Button
          kind="quiet"
          title={t('devices.detail.change')}
          onPress={onChoose}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: space.md, paddingEnd: space.xs},
  line: {justifyContent: 'flex-end'},
  camel: {flexGrow: 1, flexBasis: 160},
  words: {flex: 1},
});

export default FittingCard;
