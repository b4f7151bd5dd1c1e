import type {Round} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import {useIsCramped} from '../../utils/useIsCramped';
import StatusPill from '../races/StatusPill';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import UnsentMark from '../shared/UnsentMark';

interface RoundTitleProps {
  round: Round;
  /** It is the one that Start would start. */
  next?: boolean;
}

const RoundTitle = ({round, next}: RoundTitleProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const cramped = useIsCramped();
  const status = <StatusPill status={next ? 'next' : round.status} />;
  return (
    <Row>
      <View style={styles.words}>
        <Txt variant="heading">{round.name}</Txt>
        <Row wrap spread={cramped}>
          <Txt variant="detail" color="muted">
            {format.facts(
              format.metres(round.distanceM),
              t('common.camelCount', {count: round.camelIds.length}),
            )}
          </Txt>
          {cramped && status}
          <UnsentMark id={round.id} />
        </Row>
      </View>
      {!cramped && status}
    </Row>
  );
};

const styles = StyleSheet.create({
  words: {flex: 1},
});

export default RoundTitle;
