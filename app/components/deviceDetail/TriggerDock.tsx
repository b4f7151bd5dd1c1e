import {whipWaitS, type Device, type DeviceCommand} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {palette} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import type {FailureCode} from '../../models/failure';
import {useFailureText} from '../../utils/useFailureText';
import {useServerNow} from '../../utils/useServerNow';
import Button from '../shared/Button';
import RoundButtonDock from '../shared/RoundButtonDock';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import CommandPill from './CommandPill';
import {useCommander} from './useCommander';

interface TriggerDockProps {
  device: Device;
  /** The last trigger, from any phone. */
  latest: DeviceCommand | undefined;
}

/** The server may have stored the trigger before the link or its database failed. */
const IN_DOUBT: FailureCode[] = [
  'offline',
  'timeout',
  'unavailable',
  'internal',
];

const TriggerDock = ({device, latest}: TriggerDockProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const textOf = useFailureText();
  const now = useServerNow();
  const {send, command, offline, busy} = useCommander(device.id);
  const {whipLevel = 0, whipIntervalS = 0} = device.settings;
  const waitS = Math.max(
    whipWaitS(command, device.settings, now),
    whipWaitS(latest, device.settings, now),
  );
  const held = offline || waitS > 0;
  const onTrigger = () => send.run('trigger');

  const noteOf = () => {
    if (offline) {
      return t('devices.commands.offline');
    }
    if (waitS > 0 && !busy) {
      // The clock's last tick can be older than the trigger.
      const shownS = Math.min(waitS, whipIntervalS);
      return t('devices.trigger.wait', {span: format.seconds(shownS, 0)});
    }
    return whipLevel > 0
      ? t('devices.trigger.level', {level: whipLevel})
      : t('devices.trigger.noStrike');
  };

  return (
    <View style={styles.dock}>
      <RoundButtonDock
        beside
        title={t('devices.commands.kinds.trigger')}
        busy={busy}
        disabled={held}
        onPress={onTrigger}>
        <Txt
          variant="detail"
          weight="semiBold"
          color={held ? 'goldInk' : 'ink'}
          maxFontSizeMultiplier={1.2}>
          {noteOf()}
        </Txt>
        {command && (
          <Row role="status" aria-live="polite">
            <CommandPill command={command} />
          </Row>
        )}
        {command?.status === 'failed' && (
          <Button
            kind="outline"
            title={t('common.retry')}
            disabled={held}
            onPress={onTrigger}
          />
        )}
        {send.failure && (
          <Txt
            variant="detail"
            color="red"
            role="alert"
            maxFontSizeMultiplier={1.2}>
            {IN_DOUBT.includes(send.failure.code)
              ? t('devices.trigger.unknown')
              : textOf(send.failure)}
          </Txt>
        )}
      </RoundButtonDock>
    </View>
  );
};

const styles = StyleSheet.create({
  dock: {
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.white,
  },
});

export default TriggerDock;
