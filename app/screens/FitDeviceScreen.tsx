import type {Camel} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import DevicePill from '../components/devices/DevicePill';
import NoCamels from '../components/devices/NoCamels';
import CamelPickerList from '../components/shared/CamelPickerList';
import FailureSheet from '../components/shared/FailureSheet';
import Screen from '../components/shared/Screen';
import type {ScreenProps} from '../navigation/routes';
import {assignDevice} from '../redux/actions/devices';
import {useAppDispatch, useAppSelector, useCamels} from '../redux/hooks';
import {selectDevice} from '../redux/selectors';
import {useAction} from '../utils/useAction';

const FitDeviceScreen = ({navigation, route}: ScreenProps<'FitDevice'>) => {
  const {deviceId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const camels = useCamels();
  const name = useAppSelector(
    state => selectDevice(state, deviceId)?.displayName,
  );
  const fit = useAction(async (camel: Camel) => {
    await dispatch(assignDevice(deviceId, camel.id));
    navigation.goBack();
  });

  return (
    <Screen title={t('devices.detail.fit')} subtitle={name}>
      {camels.data.length > 0 ? (
        <CamelPickerList
          camels={camels.data}
          onPress={fit.run}
          renderDetail={camel => <DevicePill deviceId={camel.deviceId} />}
        />
      ) : (
        <NoCamels camels={camels} />
      )}
      <FailureSheet failure={fit.failure} onClose={fit.dismiss} />
    </Screen>
  );
};

export default FitDeviceScreen;
