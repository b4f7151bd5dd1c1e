import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import {
  isEstimatedAt,
  valueAt,
  type ChartAxis,
  type ChartSeries,
} from './geometry';

interface ChartReadOutProps {
  series: readonly ChartSeries[];
  x: ChartAxis;
  y: ChartAxis;
  readX: number | undefined;
}

const textOf = ({format, readOut = format}: ChartAxis, value: number) =>
  readOut(value);

const readingOf = ({points}: ChartSeries, y: ChartAxis, readX: number) => {
  const value = valueAt(points, readX);
  return value === undefined
    ? '–'
    : (isEstimatedAt(points, readX) ? '≈' : '') + textOf(y, value);
};

/** The legend and the touched values. Its height is steady, so the chart holds still under a finger. */
const ChartReadOut = ({series, x, y, readX}: ChartReadOutProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const reading = readX !== undefined;
  const values = reading ? series.map(line => readingOf(line, y, readX)) : [];
  return (
    <View>
      <Txt
        variant="detail"
        weight={reading ? 'bold' : 'regular'}
        color={reading ? 'ink' : 'muted'}
        numberOfLines={1}>
        {reading
          ? format.facts(textOf(x, readX), series.length === 1 && values[0])
          : t('results.chart.hint')}
      </Txt>
      {series.length > 1 && (
        <View style={styles.legend}>
          {series.map(({id, name, color}, index) => (
            <Row key={id} gap="xs" style={styles.entry}>
              <View style={[styles.swatch, {backgroundColor: color}]} />
              <Txt
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={styles.name}>
                {name}
              </Txt>
              <Txt variant="caption" weight="bold" maxFontSizeMultiplier={1.15}>
                {values[index]}
              </Txt>
            </Row>
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap'},
  entry: {width: '50%', paddingEnd: space.sm},
  swatch: {width: 12, height: 4, borderRadius: radius.round},
  name: {flexShrink: 1},
});

export default ChartReadOut;
