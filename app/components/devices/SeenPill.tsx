import type {Device} from '@midmar/core';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useAppSelector} from '../../redux/hooks';
import {selectIsOffline} from '../../redux/selectors';
import Pill from '../shared/Pill';
import {useSeenText} from './useSeenText';

interface SeenPillProps {
  device: Device;
}

const SeenPill = ({device}: SeenPillProps) => {
  const text = useSeenText(device);
  // A phone that is offline cannot tell whether the device is.
  if (useAppSelector(selectIsOffline)) {
    return <Pill text={text} />;
  }
  return device.online ? (
    <Pill tone="good" icon={Wifi} text={text} />
  ) : (
    <Pill icon={WifiOff} text={text} />
  );
};

export default SeenPill;
