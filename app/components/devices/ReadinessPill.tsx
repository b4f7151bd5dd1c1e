import {isOnline} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useAppSelector} from '../../redux/hooks';
import {selectCamel, selectDevice} from '../../redux/selectors';
import {useServerNow} from '../../utils/useServerNow';
import Pill from '../shared/Pill';
import {concernOf} from './condition';

interface ReadinessPillProps {
  camelId: string;
}

/** Whether a camel's device can time a round. Its screen keeps it fresh with `useDevices({pollMs})`. */
const ReadinessPill = ({camelId}: ReadinessPillProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useServerNow();
  const device = useAppSelector(state =>
    selectDevice(state, selectCamel(state, camelId)?.deviceId),
  );

  if (!device) {
    return <Pill tone="danger" text={t('devices.none')} />;
  }
  const concern = concernOf(device);
  if (concern === 'stopped') {
    return <Pill tone="danger" text={t('devices.stopped')} />;
  }
  if (!device.lastSeenAt) {
    return <Pill tone="danger" text={t('devices.neverSeen')} />;
  }
  const seenAt = Date.parse(device.lastSeenAt);
  if (concern === 'offline') {
    const span = format.span(now - seenAt);
    return <Pill tone="danger" text={t('devices.offlineFor', {span})} />;
  }
  const level = device.batteryPct !== null && format.percent(device.batteryPct);
  const ago = format.ago(seenAt, now);
  return concern === 'lowBattery' ? (
    <Pill
      tone="warning"
      text={format.facts(t('devices.battery', {level}), ago)}
    />
  ) : (
    <Pill
      tone={isOnline(seenAt, now) ? 'good' : 'neutral'}
      text={format.facts(level, ago)}
    />
  );
};

export default ReadinessPill;
