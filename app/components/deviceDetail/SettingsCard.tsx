import type {Device, DeviceCommand} from '@midmar/core';
import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import {space} from '../../assets/theme';
import {changeDeviceSettings} from '../../redux/actions/devices';
import {useAppSelector} from '../../redux/hooks';
import {selectIsUnsent} from '../../redux/selectors';
import {useEdits} from '../../utils/useEdits';
import Button from '../shared/Button';
import Card from '../shared/Card';
import FailureNotice from '../shared/FailureNotice';
import FailureSheet from '../shared/FailureSheet';
import Pill from '../shared/Pill';
import SectionTitle from '../shared/SectionTitle';
import CommandPill from './CommandPill';
import RobotSettings from './RobotSettings';
import TrackerSettings from './TrackerSettings';
import {useCommander} from './useCommander';

interface SettingsCardProps {
  device: Device;
  /** The last `applySettings`, from any phone. */
  latest: DeviceCommand | undefined;
}

/** Shows the settings as asked for, and how far they have got toward the device. */
const SettingsCard = ({device, latest}: SettingsCardProps) => {
  const {t} = useTranslation();
  const {id, type, settings, confirmedSettings} = device;
  const {save, failure, dismiss} = useEdits();
  const {send, offline} = useCommander(id);
  const unsent = useAppSelector(state => selectIsUnsent(state, id));
  const Controls = type === 'robot' ? RobotSettings : TrackerSettings;

  const carrier = shallowEqual(latest?.payload, settings) ? latest : undefined;
  const underWay = carrier?.status === 'pending';
  const confirmed = shallowEqual(settings, confirmedSettings) && !underWay;
  const stalled = carrier ? carrier.status === 'failed' : !unsent;

  return (
    <Card style={styles.card}>
      <SectionTitle title={t('devices.settings.title')}>
        {confirmed ? (
          // One that was never heard from holds its factory settings, but has not said so.
          device.lastSeenAt && (
            <Pill
              tone="good"
              icon={Check}
              text={t('devices.commands.status.acked')}
            />
          )
        ) : carrier ? (
          <CommandPill command={carrier} />
        ) : (
          <Pill tone="warning" text={t('devices.settings.unconfirmed')} />
        )}
      </SectionTitle>
      <Controls
        device={device}
        onChange={changed => save(changeDeviceSettings(id, changed))}
      />
      <FailureNotice failure={send.failure} />
      {!confirmed && stalled && (
        <Button
          kind="outline"
          icon={RotateCw}
          title={t('devices.settings.sendAgain')}
          busy={send.pending}
          disabled={offline}
          onPress={() => send.run('applySettings')}
        />
      )}
      <FailureSheet failure={failure} onClose={dismiss} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.sm, paddingTop: space.md},
});

export default SettingsCard;
