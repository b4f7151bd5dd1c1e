import {isBatteryLow} from '@midmar/core';
import {useFormat} from '../../context/FormatContext';
import type {MaybeId} from '../../models/records';
import {useAppSelector} from '../../redux/hooks';
import {selectDevice} from '../../redux/selectors';
import Pill from '../shared/Pill';
import NoDevicePill from './NoDevicePill';

interface DevicePillProps {
  deviceId: MaybeId;
}

/** `Tracker 1 · 86%`, or `No device`. */
const DevicePill = ({deviceId}: DevicePillProps) => {
  const format = useFormat();
  const device = useAppSelector(state => selectDevice(state, deviceId));

  if (!device) {
    return <NoDevicePill />;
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
