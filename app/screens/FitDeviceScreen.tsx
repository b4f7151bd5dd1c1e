import {useTranslation} from 'react-i18next';
import DevicePill from '../components/devices/DevicePill';
import NoCamels from '../components/devices/NoCamels';
import TakeOffButton from '../components/devices/TakeOffButton';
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
  const device = useAppSelector(state => selectDevice(state, deviceId));
  const fit = useAction(async (camelId: string | null) => {
    await dispatch(assignDevice(deviceId, camelId));
    navigation.goBack();
  });

  return (
    <Screen title={t('devices.detail.fit')} subtitle={device?.displayName}>
      {camels.data.length > 0 ? (
        <CamelPickerList
          camels={camels.data}
          header={
            device?.camelId ? (
              <TakeOffButton onPress={() => fit.run(null)} />
            ) : undefined
          }
          onPress={camel => fit.run(camel.id)}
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
