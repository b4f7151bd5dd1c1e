import type {Device} from '@midmar/core';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import Icon from '../shared/Icon';
import ListRow from '../shared/ListRow';
import Row from '../shared/Row';
import Touchable from '../shared/Touchable';
import DeviceBadge from './DeviceBadge';
import {useWearerText} from './useWearerText';

interface DeviceChoiceProps {
  device: Device;
  fitted: boolean;
  onPress: () => void;
}

const DeviceChoice = ({device, fitted, onPress}: DeviceChoiceProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const wearer = useWearerText(device);
  const {displayName, type, batteryPct} = device;
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <DeviceBadge type={type} />
        <View style={styles.words}>
          <ListRow
            title={displayName}
            detail={format.facts(
              fitted ? t('devices.swap.fitted') : wearer,
              batteryPct !== null && format.percent(batteryPct),
            )}>
            {fitted && <Icon icon={Check} />}
          </ListRow>
        </View>
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  words: {flex: 1},
});

export default DeviceChoice;
