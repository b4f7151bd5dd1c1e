import type {Device} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {removeDevice} from '../../redux/actions/devices';
import {useAppDispatch} from '../../redux/hooks';
import DangerAction from '../shared/DangerAction';

interface RemoveDeviceProps {
  device: Device;
}

const RemoveDevice = ({device}: RemoveDeviceProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  const onRemove = async () => {
    await dispatch(removeDevice(device.id));
    navigation.goBack();
  };

  return (
    <DangerAction
      action={t('devices.detail.remove')}
      title={t('devices.detail.removeTitle', {name: device.displayName})}
      body={t('devices.detail.removeBody')}
      confirmTitle={t('devices.detail.removeConfirm')}
      onConfirm={onRemove}
    />
  );
};

export default RemoveDevice;
