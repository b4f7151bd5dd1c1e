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
import PairingCard from '../devices/PairingCard';
import ReadinessPill from '../devices/ReadinessPill';
import Button from '../shared/Button';
import Card from '../shared/Card';
import ListRow from '../shared/ListRow';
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
  const onSwap = () => setSwapping(true);

  return (
    <>
      {device ? (
        <PairingCard
          changeLabel={t('camels.detail.changeDevice')}
          onChange={onSwap}>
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
        </PairingCard>
      ) : (
        <Card>
          <ListRow
            title={t('devices.none')}
            detail={t('camels.detail.fitBody')}
          />
          <Button
            kind="outline"
            title={t('camels.detail.fitDevice')}
            onPress={onSwap}
          />
        </Card>
      )}
      {swapping && (
        <DeviceSwapSheet
          camelId={camel.id}
          onClose={() => setSwapping(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  device: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: {flex: 1},
});

export default WornDevice;
