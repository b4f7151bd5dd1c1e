import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {palette, space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {hasData} from '../runs/run';
import RunPills from '../runs/RunPills';
import LaneBadge from '../shared/LaneBadge';
import Row from '../shared/Row';
import Touchable from '../shared/Touchable';
import Txt from '../shared/Txt';
import type {Finisher} from './finishers';

interface FinisherRowProps {
  finisher: Finisher;
  onPress: () => void;
}

const FinisherRow = ({finisher, onPress}: FinisherRowProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {finished, behindS, runningTimeS} = finisher;
  return (
    <View role="listitem">
      <Touchable onPress={onPress} style={styles.row}>
        <LaneBadge lane={finisher.lane} label={finisher.badge} />
        <View style={styles.words}>
          <Row spread wrap>
            <Txt weight="bold" style={styles.name}>
              {finisher.name}
            </Txt>
            {hasData(finisher) && (
              <Row style={styles.time}>
                {behindS !== null && (
                  <Txt variant="detail" color="muted">
                    {t('results.behind', {time: format.seconds(behindS)})}
                  </Txt>
                )}
                <Txt variant="heading" color={finished ? 'ink' : 'muted'}>
                  {finished
                    ? format.raceTime(finisher.totalTimeS)
                    : format.metres(finisher.distanceM)}
                </Txt>
              </Row>
            )}
          </Row>
          {hasData(finisher) && (
            <Txt variant="detail" color="muted">
              {format.facts(
                t('results.averageOf', {
                  speed: format.speed(finisher.avgSpeedMs),
                }),
                runningTimeS !== null &&
                  t('results.runningTimeOf', {
                    time: format.raceTime(runningTimeS),
                  }),
              )}
            </Txt>
          )}
          <RunPills run={finisher} />
        </View>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: palette.divider,
  },
  words: {flex: 1, gap: 2},
  name: {flexShrink: 1},
  time: {marginStart: 'auto'},
});

export default FinisherRow;
