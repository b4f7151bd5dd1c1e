import {isBatteryLow} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import type {MaybeId} from '../../models/records';
import {useAppSelector} from '../../redux/hooks';
import {selectDevice} from '../../redux/selectors';
import Pill from '../shared/Pill';

interface DevicePillProps {
  deviceId: MaybeId;
}

/** `Tracker 1 · 86%`, or `No device`. */
const DevicePill = ({deviceId}: DevicePillProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const device = useAppSelector(state => selectDevice(state, deviceId));

  if (!device) {
    return <Pill text={t('devices.none')} />;
  }
  const {displayName, batteryPct} = device;
  return (
    <Pill
      tone={isBatteryLow(batteryPct) ? 'warning' : 'good'}
      text={format.facts(
        displayName,
        batteryPct !== null && format.percent(batteryPct),
      )}
    />
  );
};

export default DevicePill;
