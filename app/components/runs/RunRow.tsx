import type {PastRun, TimeBasis} from '@midmar/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {choiceCardStyle} from '../shared/choiceCardStyle';
import Icon from '../shared/Icon';
import Row from '../shared/Row';
import Touchable from '../shared/Touchable';
import Txt from '../shared/Txt';
import {hasData} from './run';
import RunPills from './RunPills';

interface RunRowProps {
  run: PastRun;
  onPress: () => void;
  /** The time to show. A run with no running time shows its time from Start. */
  basis?: TimeBasis;
  /** Makes the row a checkbox. */
  chosen?: boolean;
  disabled?: boolean;
}

/** A past run as a card in a list. */
const RunRow = ({
  run,
  onPress,
  basis = 'running',
  chosen,
  disabled,
}: RunRowProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const runningTimeS = basis === 'running' ? run.runningTimeS : null;
  const shownBasis = runningTimeS === null ? 'elapsed' : 'running';
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[choiceCardStyle(chosen), styles.card]}>
      {chosen !== undefined && (
        <Icon
          icon={chosen ? CircleCheck : Circle}
          color={chosen ? 'teal' : 'outline'}
        />
      )}
      <View style={styles.content}>
        <Row spread wrap style={styles.top}>
          <View style={styles.words}>
            <Txt weight="bold" numberOfLines={2}>
              {run.raceName}
            </Txt>
            {run.roundName !== run.raceName && (
              <Txt variant="detail" weight="semiBold" numberOfLines={1}>
                {run.roundName}
              </Txt>
            )}
            <Txt variant="detail" color="muted">
              {format.facts(
                format.date(run.startedAt),
                format.roundDistance(run.roundDistanceM),
              )}
            </Txt>
          </View>
          {run.finished && (
            <View style={styles.time}>
              <Txt variant="heading">
                {format.raceTime(runningTimeS ?? run.totalTimeS)}
              </Txt>
              <Txt variant="caption" color="muted">
                {t(`results.basis.${shownBasis}`)}
              </Txt>
            </View>
          )}
        </Row>
        <Row spread wrap>
          {hasData(run) && (
            <Txt variant="detail" color="muted">
              {t('results.topSpeedOf', {speed: format.speed(run.topSpeedMs)})}
            </Txt>
          )}
          <RunPills run={run} />
        </Row>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  content: {flex: 1, gap: 2},
  top: {alignItems: 'flex-start'},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 120},
  time: {alignItems: 'flex-end', marginStart: 'auto'},
});

export default RunRow;
