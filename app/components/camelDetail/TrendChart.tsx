import type {TimedRun} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {palette} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import LineChart from '../charts/LineChart';
import Row from '../shared/Row';
import Txt from '../shared/Txt';

interface TrendChartProps {
  distanceM: number;
  /** Oldest first. */
  trend: TimedRun[];
}

const LEAST_SPAN_S = 6;

const TrendChart = ({distanceM, trend}: TrendChartProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [first, ...later] = trend;
  const last = later.at(-1);

  if (!first || !last) {
    return (
      <Txt variant="detail" color="muted">
        {t('form.oneRun')}
      </Txt>
    );
  }
  // One step for each run, or a summer's rest would squeeze the season into a corner.
  const startOf = (step: number) => (trend[step] ?? last).startedAt;
  return (
    <View>
      <Row spread wrap>
        <Txt weight="bold">{t('form.trend')}</Txt>
        <Txt variant="caption" color="muted">
          {t('form.trendHint')}
        </Txt>
      </Row>
      <LineChart
        dots
        label={t('form.trendLabel', {
          distance: format.roundDistance(distanceM),
          first: format.raceTime(first.timeS),
          last: format.raceTime(last.timeS),
        })}
        series={[
          {
            id: 'trend',
            color: palette.teal,
            points: trend.map(({timeS}, step) => [step, timeS]),
          },
        ]}
        x={{
          ticks: [...trend.keys()],
          format: step => format.shortDate(startOf(step)),
          readOut: step => format.date(startOf(step)),
        }}
        y={{
          format: format.stopwatch,
          readOut: format.raceTime,
          leastSpan: LEAST_SPAN_S,
        }}
      />
    </View>
  );
};

export default TrendChart;
