import {pairs} from 'd3-array';
import {
  isEstimatedAt,
  piecesOf,
  PLOT_HEIGHT_DP,
  plotOf,
  valueAt,
  X_LABEL_DP,
  Y_LABEL_DP,
} from '../../components/charts/geometry';
import {sketchOf} from '../../components/raceResults/sketch';

const plot = (points, {x = {}, y = {}, widthDp = 300} = {}) =>
  plotOf([{points}], x, y, widthDp);

describe('a chart', () => {
  it.each([
    [24.3, 43.1],
    [36, 36],
    [0, 0],
    [451.2, 452.9],
    [0.2, 11.9],
  ])(
    'has a tick at its top and bottom, around values from %d to %d',
    (low, high) => {
      const {yTicks, yDp} = plot([
        [0, low],
        [1, high],
      ]);
      expect(yTicks[0]).toBeGreaterThanOrEqual(0);
      expect(yTicks[0]).toBeLessThanOrEqual(low);
      expect(yTicks.at(-1)).toBeGreaterThanOrEqual(high);
      expect(yDp(yTicks[0])).toBeCloseTo(PLOT_HEIGHT_DP - Y_LABEL_DP / 2);
      expect(yDp(yTicks.at(-1))).toBeCloseTo(Y_LABEL_DP / 2);
    },
  );

  it.each([100, 1700, 5000, 8000, 20_000])(
    'keeps the labels of %d m apart on a small phone',
    distanceM => {
      const {xTicks, xDp} = plot(
        [
          [0, 1],
          [distanceM, 2],
        ],
        {widthDp: 230},
      );
      expect(xTicks.length).toBeGreaterThan(1);
      for (const [a, b] of pairs(xTicks)) {
        expect(xDp(b) - xDp(a)).toBeGreaterThanOrEqual(X_LABEL_DP);
      }
    },
  );

  it('keeps the latest of the given ticks that collide', () => {
    const x = {ticks: [0, 98, 99, 100]};
    expect(
      plot(
        [
          [0, 1],
          [100, 2],
        ],
        {x},
      ).xTicks,
    ).toEqual([0, 100]);
  });

  it('sets apart the piece of a line that crosses a gap', () => {
    const points = [
      [100, 30],
      [200, 40],
      [600, 38, true],
      [700, 39],
      [800, 37],
    ];
    expect(piecesOf(points)).toEqual([
      {estimated: false, points: points.slice(0, 2)},
      {estimated: true, points: points.slice(1, 3)},
      {estimated: false, points: points.slice(2)},
    ]);
    expect([200, 400, 600, 700].filter(x => isEstimatedAt(points, x))).toEqual([
      400, 600,
    ]);
  });

  it('reads the nearest point, and other lines only where they reach', () => {
    const points = [
      [100, 30],
      [200, 40],
    ];
    const {xNear, xDp} = plot(points);
    expect([-50, xDp(140), xDp(160), 900].map(xNear)).toEqual([
      100, 100, 200, 200,
    ]);
    expect([99, 100, 150, 200, 201].map(x => valueAt(points, x))).toEqual([
      undefined,
      30,
      35,
      40,
      undefined,
    ]);
  });
});

it('sketches a trail north up and in true proportion', () => {
  const [[westX, southY], [eastX, northY]] = sketchOf([
    {lat: 60, lng: 10},
    {lat: 60.01, lng: 10.01},
  ]);
  expect(southY - northY).toBeCloseTo(1);
  expect(eastX - westX).toBeCloseTo(0.5);
});
