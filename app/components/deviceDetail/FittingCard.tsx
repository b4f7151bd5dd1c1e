import type {Device} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../redux/hooks';
import {selectCamel} from '../../redux/selectors';
import PairingCard from '../devices/PairingCard';
import Button from '../shared/Button';
import CamelThumbnail from '../shared/CamelThumbnail';
import Card from '../shared/Card';
import ListRow from '../shared/ListRow';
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
    <PairingCard changeLabel={t('devices.detail.change')} onChange={onChoose}>
      <CamelThumbnail camel={camel} />
      <View style={styles.words}>
        <Txt variant="detail" color="muted">
          {t('devices.detail.fittedTo')}
        </Txt>
        <Txt variant="heading" maxFontSizeMultiplier={1.3}>
          {camel.name}
        </Txt>
      </View>
    </PairingCard>
  );
};

const styles = StyleSheet.create({
  words: {flex: 1},
});

export default FittingCard;
