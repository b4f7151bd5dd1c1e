import type {Device, DeviceClaim} from '@midmar/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import SerialCard from '../components/devices/SerialCard';
import WayCard from '../components/devices/WayCard';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import SubmitButton from '../components/shared/SubmitButton';
import Txt from '../components/shared/Txt';
import type {ScreenProps} from '../navigation/routes';
import {
  addPhoneTracker,
  assignDevice,
  claimDevice,
} from '../redux/actions/devices';
import {useAppDispatch} from '../redux/hooks';
import {useAction} from '../utils/useAction';
import {useCamelNames} from '../utils/useCamelWords';

const AddDeviceScreen = ({navigation, route}: ScreenProps<'AddDevice'>) => {
  const {camelId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const nameOf = useCamelNames();
  // One id for every try, so that a lost reply leaves no second phone.
  const [phoneId] = useState(() => uuid.v4());

  const fit = async ({id}: Device) =>
    camelId && dispatch(assignDevice(id, camelId));

  const onClaim = async (claim: DeviceClaim) => {
    const device = await dispatch(claimDevice(claim));
    if (await fit(device)) {
      navigation.goBack();
    } else {
      navigation.replace('DeviceDetail', {deviceId: device.id});
    }
  };

  const addPhone = useAction(async () => {
    const {device, secret} = await dispatch(addPhoneTracker({id: phoneId}));
    await fit(device);
    navigation.replace('PhoneSetup', {deviceId: device.id, secret});
  });

  return (
    <Screen
      title={t('devices.add.title')}
      subtitle={camelId && t('devices.add.for', {name: nameOf(camelId)})}>
      <ScrollBody>
        <SerialCard onClaim={onClaim} />
        <WayCard type="phone" title={t('devices.add.phoneTitle')}>
          <Txt color="muted">{t('devices.add.phoneBody')}</Txt>
          <SubmitButton
            kind="outline"
            title={t('devices.add.phone')}
            action={addPhone}
          />
        </WayCard>
      </ScrollBody>
    </Screen>
  );
};

export default AddDeviceScreen;
