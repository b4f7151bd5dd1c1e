import {COMMANDS_BY_TYPE, type CommandKind} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import DeviceFrame from '../components/deviceDetail/DeviceFrame';
import FittingCard from '../components/deviceDetail/FittingCard';
import PhoneCard from '../components/deviceDetail/PhoneCard';
import RecentCommands from '../components/deviceDetail/RecentCommands';
import RemoveDevice from '../components/deviceDetail/RemoveDevice';
import ReportingCard from '../components/deviceDetail/ReportingCard';
import SettingsCard from '../components/deviceDetail/SettingsCard';
import TriggerDock from '../components/deviceDetail/TriggerDock';
import {DEVICE_POLL_MS} from '../components/devices/condition';
import Card from '../components/shared/Card';
import FactList from '../components/shared/FactList';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import Unloaded from '../components/shared/Unloaded';
import UnsentMark from '../components/shared/UnsentMark';
import type {ScreenProps} from '../navigation/routes';
import {useDevices, useRecentCommands} from '../redux/hooks';

const DeviceDetailScreen = ({route}: ScreenProps<'DeviceDetail'>) => {
  const {deviceId} = route.params;
  const {t} = useTranslation();
  const {data, loading, failure, refetch} = useDevices({
    pollMs: DEVICE_POLL_MS,
  });
  const device = data.find(({id}) => id === deviceId);
  const recent = useRecentCommands(
    device?.type === 'phone' ? null : device?.id,
  );
  const latest = (kind: CommandKind) =>
    recent.data?.find(command => command.kind === kind);

  if (!device) {
    return (
      <Screen title={t('devices.detail.title')}>
        <Unloaded loading={loading} failure={failure} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <DeviceFrame key={deviceId} device={device}>
      <ScrollBody>
        <FittingCard device={device} />
        {device.type === 'phone' ? (
          <PhoneCard deviceId={deviceId} />
        ) : (
          <>
            <SettingsCard device={device} latest={latest('applySettings')} />
            <ReportingCard device={device} />
            <RecentCommands recent={recent} />
          </>
        )}
        <Card>
          <FactList facts={[[t('devices.add.serial'), device.serial]]} />
          <UnsentMark id={deviceId} />
        </Card>
        <RemoveDevice device={device} />
      </ScrollBody>
      {COMMANDS_BY_TYPE[device.type].includes('trigger') && (
        <TriggerDock device={device} latest={latest('trigger')} />
      )}
    </DeviceFrame>
  );
};

export default DeviceDetailScreen;
