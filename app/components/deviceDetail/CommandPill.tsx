import type {DeviceCommand} from '@midmar/core';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useIsCramped} from '../../utils/useIsCramped';
import Pill from '../shared/Pill';

interface CommandPillProps {
  command: DeviceCommand;
}

const LOOKS = {
  pending: {tone: 'warning', icon: Clock},
  acked: {tone: 'good', icon: Check},
  failed: {tone: 'danger', icon: CircleAlert},
} as const;

const CommandPill = ({command: {status, failure}}: CommandPillProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {tone, icon} = LOOKS[status];
  return (
    <Pill
      tone={tone}
      icon={useIsCramped() ? undefined : icon}
      text={format.facts(
        t(`devices.commands.status.${status}`),
        failure && t(`devices.commands.failures.${failure}`),
      )}
    />
  );
};

export default CommandPill;
