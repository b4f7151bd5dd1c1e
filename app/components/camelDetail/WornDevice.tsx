import type {Camel} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import {useAppSelector, useDevices} from '../../redux/hooks';
import {selectDevice} from '../../redux/selectors';
import DeviceBadge from '../devices/DeviceBadge';
import DeviceSwapSheet from '../devices/DeviceSwapSheet';
import ReadinessPill from '../devices/ReadinessPill';
import Button from '../shared/Button';
import Card from '../shared/Card';
import Row from '../shared/Row';
import Touchable from '../shared/Touchable';
import Txt from '../shared/Txt';

interface WornDeviceProps {
  camel: Camel;
}

const POLL_MS = 10_000;

const WornDevice = ({camel}: WornDeviceProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [swapping, setSwapping] = useState(false);
  const device = useAppSelector(state => selectDevice(state, camel.deviceId));
  useDevices({pollMs: device && POLL_MS});

  return (
    <Card style={styles.card}>
      <Row wrap spread>
        {device ? (
          <Touchable
            onPress={() =>
              navigation.navigate('DeviceDetail', {deviceId: device.id})
            }
            style={styles.device}>
            <DeviceBadge type={device.type} />
            <View style={styles.words}>
              <Txt weight="bold">{device.displayName}</Txt>
              <Row>
                <ReadinessPill camelId={camel.id} />
              </Row>
            </View>
          </Touchable>
        ) : (
          <Txt weight="semiBold" color="muted">
            {t('devices.none')}
          </Txt>
        )}
        <Button
          kind="quiet"
          title={t(
            device ? 'devices.detail.change' : 'camels.detail.fitDevice',
          )}
          label={device && t('camels.detail.changeDevice')}
          onPress={() => setSwapping(true)}
        />
      </Row>
      {swapping && (
        <DeviceSwapSheet
          camelId={camel.id}
          onClose={() => setSwapping(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: space.md, paddingEnd: space.xs},
  device: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: {flexShrink: 1},
});

export default WornDevice;
