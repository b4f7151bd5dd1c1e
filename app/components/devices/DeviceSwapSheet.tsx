import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {assignDevice} from '../../redux/actions/devices';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectCamel} from '../../redux/selectors';
import {useAction} from '../../utils/useAction';
import Button from '../shared/Button';
import FailureSheet from '../shared/FailureSheet';
import Sheet from '../shared/Sheet';
import DeviceChoices from './DeviceChoices';
import TakeOffButton from './TakeOffButton';

interface DeviceSwapSheetProps {
  camelId: string;
  onClose: () => void;
  /** The user chose a device for the camel. */
  onFitted?: () => void;
}

/** Fits a device to a camel in one tap, or takes it off. */
const DeviceSwapSheet = ({
  camelId,
  onClose,
  onFitted,
}: DeviceSwapSheetProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {name, deviceId: wornId} =
    useAppSelector(state => selectCamel(state, camelId)) ?? {};

  const swap = useAction(async (deviceId: string, wearerId: string | null) => {
    await dispatch(assignDevice(deviceId, wearerId));
    if (wearerId) {
      onFitted?.();
    }
    onClose();
  });

  const onAdd = () => {
    onClose();
    navigation.navigate('AddDevice', {camelId});
  };

  // In the list's place, since a long list would scroll a notice out of view.
  if (swap.failure) {
    return <FailureSheet failure={swap.failure} onClose={swap.dismiss} />;
  }
  return (
    <Sheet title={t('devices.swap.title', {name})} onClose={onClose}>
      {wornId && <TakeOffButton onPress={() => swap.run(wornId, null)} />}
      <DeviceChoices
        camelId={camelId}
        onChoose={device => swap.run(device.id, camelId)}
      />
      <Button
        kind="quiet"
        icon={Plus}
        title={t('devices.add.title')}
        onPress={onAdd}
      />
    </Sheet>
  );
};

export default DeviceSwapSheet;
