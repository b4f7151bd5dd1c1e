import {deviceChangesSchema, type Device} from '@midmar/core';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {renameDevice} from '../../redux/actions/devices';
import {useAppDispatch} from '../../redux/hooks';
import {useIsCramped} from '../../utils/useIsCramped';
import {useSeenText} from '../devices/useSeenText';
import FieldSheet from '../shared/FieldSheet';
import IconButton from '../shared/IconButton';
import Screen from '../shared/Screen';

interface DeviceFrameProps {
  device: Device;
  children: ReactNode;
}

/** The header, apart from the body so that its ticking redraws nothing else. */
const DeviceFrame = ({device, children}: DeviceFrameProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const seen = useSeenText(device);
  const cramped = useIsCramped();
  const [renaming, setRenaming] = useState(false);
  const {id, type, batteryPct} = device;
  const about = format.facts(
    t(`devices.types.${type}`),
    batteryPct !== null && format.percent(batteryPct),
  );

  return (
    <Screen
      title={device.displayName}
      // On its own line where it could wrap, or each tick might move the controls.
      subtitle={`${about}${cramped ? '\n' : ' · '}${seen}`}
      actions={
        <IconButton
          icon={Pencil}
          color="white"
          label={t('devices.detail.rename')}
          onPress={() => setRenaming(true)}
        />
      }>
      {children}
      {renaming && (
        <FieldSheet
          title={t('devices.detail.rename')}
          label={t('devices.detail.name')}
          value={device.displayName}
          schema={deviceChangesSchema.shape.displayName.unwrap()}
          onSave={displayName => dispatch(renameDevice(id, displayName))}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
};

export default DeviceFrame;
