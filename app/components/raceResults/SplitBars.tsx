import {averageSpeedMs, type RunSummary} from '@midmar/core';
import {max} from 'd3-array';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {palette, radius, space} from '../../assets/theme';
import {bestSplitOf, stretchesOf, type Stretch} from '../runs/run';
import {useStretchWords} from '../runs/useStretchWords';
import Pill from '../shared/Pill';
import Row from '../shared/Row';
import SectionTitle from '../shared/SectionTitle';
import Txt from '../shared/Txt';

interface SplitBarsProps {
  run: RunSummary;
}

const NAME_DP = 74;
const TIME_DP = 58;

const speedOf = ({lengthM, timeS}: Stretch) => averageSpeedMs(lengthM, timeS);

/** A bar's length is its speed, so that the shorter last stretch can stand beside the rest. */
const SplitBars = ({run}: SplitBarsProps) => {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {nameOf, timeOf} = useStretchWords();
  const stretches = stretchesOf(run);
  const best = bestSplitOf(stretches);
  const fullSpeedMs = max(stretches, speedOf);
  if (!fullSpeedMs) {
    return null;
  }
  return (
    <View>
      <SectionTitle title={t('results.splits.title')}>
        <Txt variant="detail" color="muted">
          {t('results.splits.hint')}
        </Txt>
      </SectionTitle>
      <View role="list" aria-label={t('results.splits.title')}>
        {stretches.map(stretch => (
          <Row
            key={stretch.fromM}
            accessible
            role="listitem"
            style={styles.split}>
            <Txt
              variant="detail"
              color="muted"
              style={{minWidth: NAME_DP * fontScale}}>
              {nameOf(stretch)}
            </Txt>
            <View style={styles.lane}>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    stretch.estimated && styles.estimated,
                    {width: `${(100 * speedOf(stretch)) / fullSpeedMs}%`},
                  ]}
                />
              </View>
              {stretch === best && (
                <View style={styles.best}>
                  <Pill tone="good" text={t('results.splits.best')} />
                </View>
              )}
            </View>
            <View style={[styles.time, {minWidth: TIME_DP * fontScale}]}>
              <Txt
                variant="detail"
                weight="bold"
                color={stretch.estimated ? 'muted' : 'ink'}>
                {timeOf(stretch)}
              </Txt>
            </View>
          </Row>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  split: {paddingVertical: space.xs},
  lane: {flex: 1, justifyContent: 'center'},
  track: {borderRadius: radius.round, backgroundColor: palette.well},
  bar: {height: 8, borderRadius: radius.round, backgroundColor: palette.teal},
  estimated: {backgroundColor: palette.outline},
  best: {position: 'absolute', end: 0},
  time: {alignItems: 'flex-end'},
});

export default SplitBars;
