import type {Device} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../assets/theme';
import Button from '../shared/Button';
import Card from '../shared/Card';
import FailureNotice from '../shared/FailureNotice';
import ListRow from '../shared/ListRow';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import CommandPill from './CommandPill';
import {useCommander} from './useCommander';

interface ReportingCardProps {
  device: Device;
}

const ReportingCard = ({device: {id, reporting}}: ReportingCardProps) => {
  const {t} = useTranslation();
  const {send, command, offline, busy} = useCommander(id);
  const kind = reporting ? 'stop' : 'start';

  return (
    <Card style={styles.card}>
      <ListRow
        title={t('devices.reporting.title')}
        detail={t(`devices.reporting.${reporting ? 'on' : 'off'}`)}>
        <Button
          kind={reporting ? 'outline' : 'primary'}
          title={t(`devices.reporting.${kind}`)}
          label={t(`devices.commands.kinds.${kind}`)}
          busy={busy}
          disabled={offline}
          onPress={() => send.run(kind)}
        />
      </ListRow>
      {command && (
        <Row spread wrap role="status" aria-live="polite">
          <CommandPill command={command} />
          {command.status === 'failed' && command.kind === kind && (
            <Button
              kind="quiet"
              title={t('common.retry')}
              disabled={offline}
              onPress={() => send.run(kind)}
            />
          )}
        </Row>
      )}
      <FailureNotice failure={send.failure} />
      {offline && (
        <Txt variant="detail" color="goldInk">
          {t('devices.commands.offline')}
        </Txt>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.sm, paddingVertical: space.md},
});

export default ReportingCard;
