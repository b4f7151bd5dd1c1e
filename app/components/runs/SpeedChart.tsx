import type {RunSummary} from '@midmar/core';
import {greatest} from 'd3-array';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import type {ChartSeries} from '../charts/geometry';
import LineChart from '../charts/LineChart';
import SectionTitle from '../shared/SectionTitle';
import Txt from '../shared/Txt';

interface SpeedCurve extends Omit<ChartSeries, 'points'> {
  name: string;
  curve: RunSummary['curve'];
}

interface SpeedChartProps {
  curves: SpeedCurve[];
}

const LEAST_SPAN_MS = 2;

const SpeedChart = ({curves}: SpeedChartProps) => {
  const {t} = useTranslation();
  const format = useFormat();

  const summaries = curves.flatMap(({name, curve}) => {
    const fastest = greatest(curve, point => point[1]);
    const last = curve.at(-1);
    return fastest && last
      ? t('results.chart.summary', {
          name,
          fastest: format.speed(fastest[1]),
          fastestAt: format.metres(fastest[0]),
          last: format.speed(last[1]),
          lastAt: format.metres(last[0]),
        })
      : [];
  });
  if (summaries.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle title={t('results.chart.title')}>
        <Txt variant="detail" color="muted">
          {format.speedUnit}
        </Txt>
      </SectionTitle>
      <LineChart
        label={`${t('results.chart.title')}. ${summaries.join(' ')}`}
        series={curves.map(({curve, ...line}) => ({
          ...line,
          points: curve.map(([distanceM, speedMs, estimated]) => [
            distanceM,
            format.inSpeedUnit(speedMs),
            estimated,
          ]),
        }))}
        x={{
          includes: [0],
          format: distanceM =>
            distanceM ? format.roundDistance(distanceM) : '0',
          readOut: format.metres,
        }}
        y={{
          leastSpan: format.inSpeedUnit(LEAST_SPAN_MS),
          format: format.number,
          readOut: format.tenths,
        }}
      />
    </View>
  );
};

export default SpeedChart;
