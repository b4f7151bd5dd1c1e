import {averageSpeedMs, type RunSummary} from '@midmar/core';
import {max} from 'd3-array';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {palette, radius, space} from '../../assets/theme';
import {bestSplitOf, stretchesOf, type Stretch} from '../runs/run';
import {useStretchWords} from '../runs/useStretchWords';
import Row from '../shared/Row';
import SectionTitle from '../shared/SectionTitle';
import Txt from '../shared/Txt';

interface SplitBarsProps {
  run: RunSummary;
}

const NAME_DP = 74;
const TIME_DP = 52;
/** Wider columns would leave a small phone no room for the bars. */
const WIDEST_SCALE = 1.25;

const speedOf = ({lengthM, timeS}: Stretch) => averageSpeedMs(lengthM, timeS);

/** A bar's length is its speed, so that the shorter last stretch can stand beside the rest. */
const SplitBars = ({run}: SplitBarsProps) => {
  const {t} = useTranslation();
  const scale = Math.min(useWindowDimensions().fontScale, WIDEST_SCALE);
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
            <View style={{minWidth: NAME_DP * scale}}>
              <Txt
                variant="detail"
                color="muted"
                maxFontSizeMultiplier={WIDEST_SCALE}>
                {nameOf(stretch)}
              </Txt>
            </View>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  stretch.estimated && styles.estimated,
                  {width: `${(100 * speedOf(stretch)) / fullSpeedMs}%`},
                ]}>
                {stretch === best && (
                  <Txt
                    variant="caption"
                    weight="semiBold"
                    color="white"
                    centered
                    numberOfLines={1}
                    maxFontSizeMultiplier={WIDEST_SCALE}>
                    {t('results.splits.best')}
                  </Txt>
                )}
              </View>
            </View>
            <View style={[styles.time, {minWidth: TIME_DP * scale}]}>
              <Txt
                variant="detail"
                weight="bold"
                color={stretch.estimated ? 'muted' : 'ink'}
                maxFontSizeMultiplier={WIDEST_SCALE}>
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
  track: {flex: 1, borderRadius: radius.round, backgroundColor: palette.well},
  bar: {
    minHeight: 8,
    borderRadius: radius.round,
    backgroundColor: palette.teal,
  },
  estimated: {backgroundColor: palette.outline},
  time: {alignItems: 'flex-end'},
});

export default SplitBars;
