import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {palette, radius, space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {useStretchWords} from '../runs/useStretchWords';
import LaneBadge from '../shared/LaneBadge';
import SectionTitle from '../shared/SectionTitle';
import Txt from '../shared/Txt';
import type {ComparedStretch} from './comparison';
import type {Contender} from './useSlots';

interface SplitTableProps {
  contenders: Contender[];
  stretches: ComparedStretch[];
  total: ComparedStretch;
}

const COLUMN_DP = 62;
/** Larger text would leave a small phone no room for four times. */
const WIDEST_SCALE = 1.2;
const MARGINS_DP = 4 * space.lg;

const SplitTable = ({contenders, stretches, total}: SplitTableProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf} = useStretchWords();
  const {width, fontScale} = useWindowDimensions();
  const columnDp = COLUMN_DP * Math.min(fontScale, WIDEST_SCALE);
  // Without room for a column of its own, a row's name goes above its times.
  const stacked = (contenders.length + 1) * columnDp > width - MARGINS_DP;
  const nameStyle = {width: stacked ? '100%' : columnDp} as const;

  const rowOf = (
    name: string,
    {times}: ComparedStretch,
    write: (timeS: number) => string,
  ) => (
    <View key={name} role="row" style={[styles.row, styles.ruled]}>
      <View role="rowheader" style={[styles.name, nameStyle]}>
        <Txt
          variant="detail"
          color="muted"
          maxFontSizeMultiplier={WIDEST_SCALE}>
          {name}
        </Txt>
      </View>
      {times.map(({timeS, estimated, behindS}, index) => (
        <View
          key={index}
          accessible
          accessibilityHint={contenders[index]?.name}
          role="cell"
          style={[styles.cell, behindS === 0 && styles.fastest]}>
          <Txt
            variant={stacked ? 'caption' : 'detail'}
            weight="bold"
            color={behindS === null ? 'muted' : 'ink'}
            maxFontSizeMultiplier={WIDEST_SCALE}>
            {estimated && '≈'}
            {write(timeS)}
          </Txt>
          {behindS !== null && (
            <Txt
              variant="caption"
              color={behindS ? 'muted' : 'tealInk'}
              maxFontSizeMultiplier={WIDEST_SCALE}>
              {behindS
                ? t('results.behind', {time: format.tenths(behindS)})
                : t('results.splits.best')}
            </Txt>
          )}
        </View>
      ))}
    </View>
  );

  return (
    <>
      <SectionTitle title={t('results.splits.title')}>
        <Txt variant="detail" color="muted">
          {t('compare.inSeconds')}
        </Txt>
      </SectionTitle>
      <View role="table" aria-label={t('results.splits.title')}>
        <View role="row" style={styles.row}>
          <View role="cell" style={nameStyle} />
          {contenders.map(({lane, letter, camelName}) => (
            <View key={letter} role="columnheader" style={styles.cell}>
              <LaneBadge lane={lane} label={letter} size={26} />
              <Txt
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={WIDEST_SCALE}>
                {camelName}
              </Txt>
            </View>
          ))}
        </View>
        {stretches.map(stretch =>
          rowOf(nameOf(stretch), stretch, format.tenths),
        )}
        {rowOf(
          t(total.fromM > 0 ? 'compare.totalFrom' : 'compare.total', {
            from: format.metres(total.fromM),
          }),
          total,
          format.raceTime,
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', paddingVertical: space.xs},
  ruled: {borderTopWidth: 1, borderColor: palette.divider},
  name: {justifyContent: 'center'},
  cell: {
    flex: 1,
    minWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 1,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
  fastest: {backgroundColor: palette.tealTint},
});

export default SplitTable;
