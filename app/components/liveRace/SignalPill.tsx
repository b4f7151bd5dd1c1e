import Hourglass from 'lucide-react-native/icons/hourglass';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Pill from '../shared/Pill';

const LOOKS = {
  signalLost: {tone: 'danger', icon: WifiOff},
  signalGood: {tone: 'good', icon: Wifi},
  noFixYet: {tone: 'neutral', icon: Hourglass},
} as const;

interface SignalPillProps {
  state: keyof typeof LOOKS;
}

const SignalPill = ({state}: SignalPillProps) => {
  const {t} = useTranslation();
  return <Pill {...LOOKS[state]} text={t(`live.${state}`)} />;
};

export default memo(SignalPill);
