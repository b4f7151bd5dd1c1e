import {isBatteryLow, type Device} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import Card from '../shared/Card';
import Pill from '../shared/Pill';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import UnsentMark from '../shared/UnsentMark';
import DeviceBadge from './DeviceBadge';
import SeenPill from './SeenPill';
import {useWearerText} from './useWearerText';

interface DeviceCardProps {
  device: Device;
}

const FULL_PCT = 75;

const DeviceCard = ({device}: DeviceCardProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const wearer = useWearerText(device);
  const {id: deviceId, type, batteryPct} = device;
  const low = isBatteryLow(batteryPct);

  return (
    <Card onPress={() => navigation.navigate('DeviceDetail', {deviceId})}>
      <Row gap="md">
        <DeviceBadge type={type} size={56} />
        <View style={styles.words}>
          <Txt variant="heading">{device.displayName}</Txt>
          <Txt variant="detail" color="muted">
            {format.facts(t(`devices.types.${type}`), wearer)}
          </Txt>
          <Row wrap gap="xs" style={styles.pills}>
            {batteryPct !== null && (
              <Pill
                tone={low ? 'warning' : 'good'}
                icon={
                  low
                    ? BatteryLow
                    : batteryPct < FULL_PCT
                      ? BatteryMedium
                      : BatteryFull
                }
                text={format.percent(batteryPct)}
              />
            )}
            <SeenPill device={device} />
            {!device.reporting && (
              <Pill tone="danger" text={t('devices.stopped')} />
            )}
            <UnsentMark id={deviceId} />
          </Row>
        </View>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  words: {flex: 1},
  pills: {marginTop: space.xs},
});

export default memo(DeviceCard);
