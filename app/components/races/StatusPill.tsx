import type {Status} from '@midmar/core';
import Radio from 'lucide-react-native/icons/radio';
import {useTranslation} from 'react-i18next';
import Pill from '../shared/Pill';

interface StatusPillProps {
  status: Status | 'next';
}

const TONES = {
  draft: 'neutral',
  next: 'warning',
  live: 'danger',
  finished: 'good',
} as const;

const StatusPill = ({status}: StatusPillProps) => {
  const {t} = useTranslation();
  return (
    <Pill
      tone={TONES[status]}
      icon={status === 'live' ? Radio : undefined}
      text={t(`races.status.${status}`)}
    />
  );
};

export default StatusPill;
