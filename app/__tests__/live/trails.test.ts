import {metresBetween} from '@midmar/core';
import {renderHook} from '@testing-library/react-native';
import {glideMsOf, pathOf} from '../../components/liveRace/drawing';
import {useNewSplits} from '../../components/liveRace/useNewSplits';
import {recordingOf} from '../../components/replay/recording';
import {withPoints} from '../../redux/slices/trail';
import {cameraAround} from '../../utils/camera';
import {useFollowCamera} from '../../utils/useFollowCamera';
import {fixAt} from '../support/records';

/** Of a run due north at 10 m/s that started at time 0. */
const pointAt = second => ({
  ...fixAt(second * 1000, second * 10),
  speedMs: 10,
  distanceM: second * 10,
  trailIndex: second,
});
const trailTo = second =>
  withPoints(
    [],
    Array.from({length: second + 1}, (_, each) => pointAt(each)),
  );

describe('a drawn trail', () => {
  test('keeps its ends and few points between', () => {
    const path = pathOf(trailTo(900));
    expect([path[0], path.at(-1)]).toEqual([pointAt(0), pointAt(900)]);
    expect(path.length).toBeLessThan(20);
  });

  test('does not go over its old points again for a new fix', () => {
    const trail = trailTo(900);
    pathOf(trail);
    const read = jest.fn();
    Object.defineProperty(trail[0][5], 'lat', {get: read});

    expect(pathOf(withPoints(trail, [pointAt(901)])).at(-1)).toEqual(
      pointAt(901),
    );
    expect(read).not.toHaveBeenCalled();
  });

  test('has its marker glide for the time between fixes, but not for a whole dropout', () => {
    const late = {...pointAt(60), trailIndex: 6};
    expect(glideMsOf(trailTo(0))).toBe(0);
    expect(glideMsOf(trailTo(128))).toBe(1000);
    expect(glideMsOf(withPoints(trailTo(5), [late]))).toBe(2000);
  });
});

describe('the camera', () => {
  test('shows 300 m each way around a lone point, and nothing for none', () => {
    const {southWest, northEast} = cameraAround([pointAt(0)]);
    expect(metresBetween(southWest, northEast)).toBeCloseTo(
      300 * Math.SQRT2,
      0,
    );
    expect(cameraAround([])).toBeNull();
  });

  test('moves only when the camel leaves the view, and not while the user holds the map', () => {
    const {result, rerender} = renderHook(
      ([subject, second]) => useFollowCamera(subject, [pointAt(second)]),
      {initialProps: ['a', 0]},
    );
    const first = result.current;
    expect(first.animated).toBe(false);

    rerender(['a', 9]);
    expect(result.current).toBe(first);
    rerender(['a', 11]);
    expect(result.current.northEast.lat).toBeCloseTo(pointAt(21).lat, 5);
    rerender([null, 50]);
    expect(result.current).toBeNull();
    rerender(['a', 50]);
    expect(result.current.northEast.lat).toBeCloseTo(pointAt(60).lat, 5);
  });
});

describe('splits', () => {
  const toldOver = (first, ...later) => {
    const onSplit = jest.fn();
    const {rerender} = renderHook(
      ([camelId, second, loadedS = second]) =>
        useNewSplits(
          {camelId, distanceM: second * 10},
          trailTo(loadedS),
          0,
          onSplit,
        ),
      {initialProps: first},
    );
    later.forEach(step => rerender(step));
    return onSplit.mock.calls.map(([split]) => split);
  };

  test('are told once, even if a late fix takes the camel back over the line', () => {
    expect(toldOver(['a', 49], ['a', 50], ['a', 49], ['a', 52])).toEqual([
      {distanceM: 500, timeS: 50},
    ]);
  });

  test('from before opening or switching camel are not told', () => {
    expect(
      toldOver(['a', 120, 10], ['a', 121], ['b', 160], ['b', 161]),
    ).toEqual([]);
  });

  test('that a backlog brings together are told by the last', () => {
    expect(toldOver(['a', 40], ['a', 160])).toEqual([
      {distanceM: 1500, timeS: 50},
    ]);
  });
});

describe('a recording', () => {
  const recorded = (trail, trailLength) =>
    recordingOf(
      {camelIds: ['silent', 'a'], distanceM: 5000},
      {
        status: 'finished',
        startedAt: new Date(0).toISOString(),
        endedAt: new Date(3_600_000).toISOString(),
        standings: [
          {camelId: 'a', trailLength},
          {camelId: 'silent', trailLength: 0},
        ],
        trails: {a: trail},
      },
    );

  test('waits for every point', () => {
    expect(recorded(trailTo(200), 301)).toBeNull();
  });

  test('lasts until the last movement', () => {
    expect(recorded(trailTo(300), 301).durationS).toBe(300);
    expect(recorded([[{...pointAt(0), t: 4000}]], 1).durationS).toBe(0);
  });

  test('draws each trail up to where its camel was', () => {
    const {standings, paths} = recorded(trailTo(300), 301).frameAt(150.5);
    expect(standings).toMatchObject([
      {camelId: 'a', distanceM: 1505},
      {camelId: 'silent', distanceM: 0},
    ]);
    expect(metresBetween(paths.a[0], paths.a.at(-1))).toBeCloseTo(1505, 1);
    expect(paths.silent).toEqual([]);
  });
});
