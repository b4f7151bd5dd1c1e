import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {space, unmirrored} from '../../assets/theme';
import Txt from '../shared/Txt';
import ChartLines from './ChartLines';
import ChartReadOut from './ChartReadOut';
import {
  PLOT_HEIGHT_DP,
  plotOf,
  Y_LABEL_DP,
  type ChartSeries,
  type XAxis,
  type YAxis,
} from './geometry';

interface LineChartProps {
  /** What a screen reader says in place of the picture. */
  label: string;
  series: readonly ChartSeries[];
  x: XAxis;
  y: YAxis;
  /** Marks each point, for a few separate measurements. */
  dots?: boolean;
}

const tickLabel = (text: string) => (
  <Txt
    variant="caption"
    color="muted"
    centered
    numberOfLines={1}
    maxFontSizeMultiplier={1.15}>
    {text}
  </Txt>
);

/** Lines over two axes, never mirrored. A tap or a sideways drag reads it, and an upright drag scrolls the page. */
const LineChart = ({label, series, x, y, dots = false}: LineChartProps) => {
  const [widthDp, setWidthDp] = useState(0);
  const [touchDp, setTouchDp] = useState<number>();
  const plot = plotOf(series, x, y, widthDp);
  const readX = touchDp === undefined ? undefined : plot.xNear(touchDp);

  const onTouch = (touch: {x: number}) => setTouchDp(touch.x);
  const reading = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-8, 8])
      .onStart(onTouch)
      .onUpdate(onTouch),
    Gesture.Tap().runOnJS(true).maxDistance(8).onStart(onTouch),
  );

  return (
    <View>
      <ChartReadOut series={series} x={x} y={y} readX={readX} />
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.chart, unmirrored]}
        {...{dir: 'ltr'}}>
        <View style={styles.yAxis}>
          {plot.yTicks.map(tick => (
            <View key={tick} style={styles.yLabel}>
              {tickLabel(y.format(tick))}
            </View>
          ))}
        </View>
        <GestureDetector gesture={reading} touchAction="pan-y">
          <View
            collapsable={false}
            style={styles.plot}
            onLayout={({nativeEvent: {layout}}) => setWidthDp(layout.width)}>
            {widthDp > 0 && (
              <ChartLines
                plot={plot}
                series={series}
                dots={dots}
                readX={readX}
              />
            )}
            {plot.xTicks.map(tick => (
              <View
                key={tick}
                style={[
                  styles.xLabel,
                  {
                    start: plot.xDp(tick) - plot.xLabelDp / 2,
                    width: plot.xLabelDp,
                  },
                ]}>
                {tickLabel(x.format(tick))}
              </View>
            ))}
          </View>
        </GestureDetector>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', gap: space.xs},
  yAxis: {
    height: PLOT_HEIGHT_DP,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  yLabel: {height: Y_LABEL_DP, justifyContent: 'center'},
  plot: {flex: 1, height: PLOT_HEIGHT_DP + space.lg},
  xLabel: {position: 'absolute', bottom: 0},
});

export default LineChart;
