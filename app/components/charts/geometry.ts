import {bisector, extent, least, nice, pairs, ticks} from 'd3-array';

/** With `estimated`, the line that leads to the point was not measured. */
export type ChartPoint = readonly [x: number, y: number, estimated?: boolean];
type Domain = readonly [low: number, high: number];

export interface ChartSeries {
  id: string;
  /** Shown in the read-out when there are several series. */
  name?: string;
  color: string;
  /** In order of x. */
  points: readonly ChartPoint[];
  /** Drawn thin and behind the others, for reference. */
  faint?: boolean;
}

export interface ChartAxis {
  format: (value: number) => string;
  /** Absent: the read-out uses `format`. */
  readOut?: (value: number) => string;
  /** Values that the axis must reach, such as zero. */
  includes?: readonly number[];
}

export interface XAxis extends ChartAxis {
  /** Absent: round values. Those that would collide are left out. */
  ticks?: readonly number[];
}

export interface YAxis extends ChartAxis {
  /** Keeps small differences from filling the whole height. */
  leastSpan?: number;
}

export const PLOT_HEIGHT_DP = 156;
export const X_LABEL_DP = 56;
/** Given ticks are labelled in words, as long as `28 أغسطس`. */
const WORDED_LABEL_DP = 72;
export const Y_LABEL_DP = 24;
const INSET_DP = {start: 8, end: 18};
const Y_TICKS = 3;

const scale =
  ([low, high]: Domain, [fromDp, toDp]: Domain) =>
  (value: number) =>
    fromDp +
    (toDp - fromDp) * (high > low ? (value - low) / (high - low) : 0.5);

const extentOf = (values: number[], {includes = []}: ChartAxis): Domain => {
  const [low = 0, high = 0] = extent([...values, ...includes]);
  return [low, high];
};

const yDomainOf = (values: number[], axis: YAxis): Domain => {
  const [low, high] = extentOf(values, axis);
  const lacking = Math.max(0, (axis.leastSpan ?? 1) - (high - low));
  const bottom = Math.max(low - lacking / 2, Math.min(low, 0));
  return nice(bottom, bottom + high - low + lacking, Y_TICKS);
};

/** Keeps the last, and going back each one that has room for its label. */
const spacedOut = (
  values: readonly number[],
  dpOf: (x: number) => number,
  labelDp: number,
) =>
  values.reduceRight<number[]>(
    (kept, value) =>
      kept[0] === undefined || dpOf(kept[0]) - dpOf(value) >= labelDp
        ? [value, ...kept]
        : kept,
    [],
  );

/** Where values and ticks fall in a plot of this width. */
export const plotOf = (
  series: readonly ChartSeries[],
  x: XAxis,
  y: YAxis,
  widthDp: number,
) => {
  const points = series.flatMap(line => line.points);
  const xs = points.map(point => point[0]);
  const ys = points.map(point => point[1]);
  const xDomain = extentOf(xs, x);
  const yDomain = yDomainOf(ys, y);
  const xDp = scale(xDomain, [INSET_DP.start, widthDp - INSET_DP.end]);
  const xTickCount = Math.floor(widthDp / X_LABEL_DP) - 1;
  const xLabelDp = x.ticks ? WORDED_LABEL_DP : X_LABEL_DP;
  return {
    widthDp,
    xLabelDp,
    xDp,
    yDp: scale(yDomain, [PLOT_HEIGHT_DP - Y_LABEL_DP / 2, Y_LABEL_DP / 2]),
    xTicks: spacedOut(x.ticks ?? ticks(...xDomain, xTickCount), xDp, xLabelDp),
    yTicks: ticks(...yDomain, Y_TICKS),
    /** The x of the point that is nearest to a touch. */
    xNear: (touchDp: number) =>
      least(xs, value => Math.abs(xDp(value) - touchDp)),
  };
};

export type Plot = ReturnType<typeof plotOf>;

const byX = bisector((point: ChartPoint) => point[0]);

/** The line's height at `x`, or undefined beyond its ends. */
export const valueAt = (
  points: readonly ChartPoint[],
  x: number,
): number | undefined => {
  const index = byX.left(points, x);
  const [before, after] = [points[index - 1], points[index]];
  if (after?.[0] === x) {
    return after[1];
  }
  return (
    before && after && scale([before[0], after[0]], [before[1], after[1]])(x)
  );
};

export const isEstimatedAt = (points: readonly ChartPoint[], x: number) =>
  points[byX.left(points, x)]?.[2] ?? false;

/** A line, cut wherever it changes between measured and estimated. */
export const piecesOf = (points: readonly ChartPoint[]) => {
  const pieces: {estimated: boolean; points: ChartPoint[]}[] = [];
  for (const [from, to] of pairs(points)) {
    const [, , estimated = false] = to;
    const last = pieces.at(-1);
    if (last?.estimated === estimated) {
      last.points.push(to);
    } else {
      pieces.push({estimated, points: [from, to]});
    }
  }
  return pieces;
};
