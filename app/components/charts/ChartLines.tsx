import {sort} from 'd3-array';
import Svg, {Circle, G, Line, Polyline} from 'react-native-svg';
import {palette} from '../../assets/theme';
import {
  piecesOf,
  PLOT_HEIGHT_DP,
  valueAt,
  type ChartSeries,
  type Plot,
} from './geometry';

interface ChartLinesProps {
  plot: Plot;
  series: readonly ChartSeries[];
  dots: boolean;
  readX: number | undefined;
}

/** Shapes only: on Android, SVG text puts Arabic letters in reverse order. */
const ChartLines = ({plot, series, dots, readX}: ChartLinesProps) => {
  const {widthDp, xDp, yDp} = plot;

  const lineOf = ({id, color, points, faint}: ChartSeries) => {
    const readY = readX === undefined ? undefined : valueAt(points, readX);
    return (
      <G key={id}>
        {piecesOf(points).map((piece, index) => (
          <Polyline
            key={index}
            strokeDasharray={piece.estimated ? '0.5 5' : undefined}
            points={piece.points
              .map(([x, y]) => `${xDp(x)},${yDp(y)}`)
              .join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={faint ? 1.5 : 2.5}
            strokeOpacity={faint ? 0.65 : 1}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        ))}
        {(dots || points.length === 1) &&
          points.map(([x, y], index) => (
            <Circle key={index} cx={xDp(x)} cy={yDp(y)} r={4} fill={color} />
          ))}
        {readX !== undefined && readY !== undefined && (
          <Circle
            cx={xDp(readX)}
            cy={yDp(readY)}
            r={5}
            fill={palette.white}
            stroke={color}
            strokeWidth={2.5}
          />
        )}
      </G>
    );
  };

  return (
    <Svg width={widthDp} height={PLOT_HEIGHT_DP}>
      {plot.yTicks.map(tick => (
        <Line
          key={tick}
          x2={widthDp}
          y1={yDp(tick)}
          y2={yDp(tick)}
          stroke={palette.divider}
        />
      ))}
      {readX !== undefined && (
        <Line
          x1={xDp(readX)}
          x2={xDp(readX)}
          y2={PLOT_HEIGHT_DP}
          stroke={palette.outline}
          strokeDasharray="3 3"
        />
      )}
      {sort(series, line => !line.faint).map(lineOf)}
    </Svg>
  );
};

export default ChartLines;
