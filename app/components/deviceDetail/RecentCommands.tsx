import type {DeviceCommand} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import type {Read} from '../../models/read';
import {useServerNow} from '../../utils/useServerNow';
import Card from '../shared/Card';
import Row from '../shared/Row';
import SectionTitle from '../shared/SectionTitle';
import Txt from '../shared/Txt';
import Unloaded from '../shared/Unloaded';
import CommandPill from './CommandPill';

interface RecentCommandsProps {
  recent: Read<DeviceCommand[] | undefined>;
}

const RecentCommands = ({
  recent: {data: commands = [], loading, failure, refetch},
}: RecentCommandsProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useServerNow(60_000);

  const rowOf = (command: DeviceCommand) => {
    const {id, kind, payload, createdAt} = command;
    return (
      <Row key={id} role="listitem" spread wrap>
        <View style={styles.words}>
          <Txt weight="semiBold">
            {format.facts(
              t(`devices.commands.kinds.${kind}`),
              kind === 'trigger' &&
                t('devices.commands.intensity', {level: payload.whipLevel}),
            )}
          </Txt>
          <Txt variant="detail" color="muted">
            {`${format.day(createdAt, now)} ${format.exactTime(createdAt)}`}
          </Txt>
        </View>
        <CommandPill command={command} />
      </Row>
    );
  };

  return (
    <>
      <SectionTitle title={t('devices.commands.recent')} />
      <Card>
        {commands.length > 0 ? (
          <View
            role="list"
            aria-label={t('devices.commands.recent')}
            style={styles.list}>
            {commands.map(rowOf)}
          </View>
        ) : (
          <Unloaded
            compact
            loading={loading}
            failure={failure}
            onRetry={refetch}>
            <Txt color="muted">{t('devices.commands.none')}</Txt>
          </Unloaded>
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  list: {gap: space.md},
  words: {flexShrink: 1},
});

export default RecentCommands;
