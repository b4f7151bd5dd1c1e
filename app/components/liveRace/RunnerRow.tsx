import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {palette, space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {useIsCramped} from '../../utils/useIsCramped';
import LaneBadge from '../shared/LaneBadge';
import Row from '../shared/Row';
import Touchable from '../shared/Touchable';
import Txt from '../shared/Txt';
import ProgressBar from './ProgressBar';
import RunnerFigures from './RunnerFigures';
import type {Runner} from './runners';
import SignalPill from './SignalPill';
import {gapOf, headlineOf} from './wording';

interface RunnerRowProps extends Runner {
  roundDistanceM: number;
  picked: boolean;
  onPick: (camelId: string | null) => void;
}

const RunnerRow = ({
  roundDistanceM,
  picked,
  onPick,
  ...runner
}: RunnerRowProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {camelId, name, lane, place, distanceM, finishS} = runner;
  const gap = gapOf(runner, t, format);
  const headline = headlineOf(runner, t, format);
  const cramped = useIsCramped();
  const figures = <RunnerFigures distanceM={distanceM} finishS={finishS} />;
  return (
    <View role="listitem">
      <Touchable
        onPress={() => onPick(picked ? null : camelId)}
        style={[styles.row, picked && styles.picked]}>
        <Row gap="md">
          <LaneBadge lane={lane} label={place} />
          <View style={styles.words}>
            <Row wrap={cramped} style={styles.title}>
              <Txt variant="heading" numberOfLines={1} style={styles.name}>
                {name}
              </Txt>
              {runner.signalLost ? (
                <SignalPill state="signalLost" />
              ) : (
                gap !== null && (
                  <Txt variant="detail" weight="semiBold" color="muted">
                    {gap}
                  </Txt>
                )
              )}
            </Row>
            {!cramped && figures}
          </View>
          <View style={styles.headline}>
            <Txt
              variant="figure"
              color={headline.color}
              maxFontSizeMultiplier={1.2}
              style={styles.figure}>
              {headline.figure}
            </Txt>
            <Txt variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
              {headline.caption}
            </Txt>
          </View>
        </Row>
        {cramped && figures}
        <ProgressBar lane={lane} share={distanceM / roundDistanceM} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  picked: {backgroundColor: palette.tealTint},
  words: {flex: 1},
  title: {rowGap: 0},
  name: {flexShrink: 1, maxWidth: '100%'},
  headline: {alignItems: 'flex-end'},
  figure: {marginBottom: -space.xs},
});

export default memo(RunnerRow);
