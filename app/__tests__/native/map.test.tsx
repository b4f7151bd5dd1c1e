import {NavigationContext} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {commands} from 'react-native-maps';
import GoogleMap from '../../services/native/map/GoogleMap';

jest.mock('react-native-maps', () => {
  const React = require('react');
  const commands = {
    fitToCoordinates: jest.fn(),
    animateMarkerToCoordinate: jest.fn(),
    setCoordinates: jest.fn(),
    redraw: jest.fn(),
  };
  const Commanded = ({ref, ...props}) => {
    React.useImperativeHandle(ref, () => commands);
    return React.createElement('MapPart', props);
  };
  return {
    __esModule: true,
    default: Commanded,
    Marker: Commanded,
    Polyline: 'Polyline',
    commands,
  };
});
jest.useFakeTimers();

const place = lat => ({lat, lng: 55});
const coordinate = latitude => ({latitude, longitude: 55});
const wait = ms => act(() => jest.advanceTimersByTime(ms));

const map = props => (
  <GoogleMap
    markers={[]}
    lines={[]}
    camera={null}
    accessibilityLabel="Map"
    {...props}
  />
);

const camelAt = (lat, changes = {}) =>
  map({
    markers: [
      {
        id: 'sabha',
        kind: 'camel',
        color: 'red',
        label: '1',
        accessibilityLabel: 'Sabha',
        position: place(lat),
        glideMs: 2000,
        ...changes,
      },
    ],
  });

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('the camera waits until the map is ready and has room, and moves once', () => {
  const camera = {southWest: place(24), northEast: place(25), animated: false};
  render(map({camera}));
  fireEvent(screen.getByLabelText('Map'), 'mapReady');
  fireEvent(screen.root, 'layout', {nativeEvent: {layout: {height: 60}}});
  expect(commands.fitToCoordinates).not.toHaveBeenCalled();
  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {width: 320, height: 300}},
  });
  screen.rerender(map({camera}));
  screen.rerender(map({camera: null}));
  expect(commands.fitToCoordinates.mock.calls).toMatchObject([
    [[coordinate(24), coordinate(25)], {animated: false}],
  ]);
  expect(screen.root).toHaveStyle({direction: 'ltr'});
});

test("presses and the user's gestures are reported, but not the camera's moves", () => {
  const [onGesture, onMarkerPress] = [jest.fn(), jest.fn()];
  render(map({onGesture, onMarkerPress}));
  const view = screen.getByLabelText('Map');
  fireEvent(view, 'regionChangeStart', {}, {isGesture: false});
  fireEvent(view, 'regionChangeStart', {}, {isGesture: true});
  fireEvent(view, 'markerPress', {nativeEvent: {id: 'sabha'}});
  expect(onGesture).toHaveBeenCalledTimes(1);
  expect(onMarkerPress).toHaveBeenCalledWith('sabha');
});

test.each([{label: '2'}, {color: 'blue'}])(
  'a marker is redrawn for %j, but not for a move',
  change => {
    const isDrawing = () =>
      screen.getByLabelText('Sabha').props.tracksViewChanges;
    render(camelAt(24));
    wait(1000);
    screen.rerender(camelAt(25));
    expect(isDrawing()).toBe(false);
    screen.rerender(camelAt(25, change));
    expect(isDrawing()).toBe(true);
    wait(1000);
    expect(isDrawing()).toBe(false);
  },
);

test('Android glides natively, and a jump outlasts the glide that it interrupts', () => {
  render(camelAt(24));
  screen.rerender(camelAt(25));
  expect(commands.animateMarkerToCoordinate.mock.calls).toEqual([
    [coordinate(25), 2000],
  ]);
  screen.rerender(camelAt(26, {glideMs: undefined}));
  screen.rerender(camelAt(27, {glideMs: undefined}));
  wait(2000);
  commands.setCoordinates.mockClear();
  wait(200);
  expect(commands.setCoordinates.mock.calls).toEqual([[coordinate(27)]]);
});

test.each([
  ['ios', true],
  ['android', false],
])('%s glides in steps when the screen has focus: %s', (os, isFocused) => {
  jest.replaceProperty(Platform, 'OS', os);
  render(camelAt(24), {
    wrapper: ({children}) => (
      <NavigationContext value={{isFocused: () => isFocused}}>
        {children}
      </NavigationContext>
    ),
  });
  screen.rerender(camelAt(25));
  wait(1000);
  expect(commands.setCoordinates).toHaveBeenLastCalledWith(coordinate(24.5));
  act(() => jest.runAllTimers());
  expect(commands.setCoordinates).toHaveBeenLastCalledWith(coordinate(25));
  expect(commands.animateMarkerToCoordinate).not.toHaveBeenCalled();
});

test('an unchanged line is not sent again, and on iOS its dashes follow its length', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const line = {id: 'route', points: [place(24), place(25)], dashed: true};
  const drawn = () => screen.UNSAFE_getByType('Polyline').props;
  render(map({lines: [line]}));
  const {coordinates, lineDashPattern} = drawn();
  screen.rerender(map({lines: [{...line}]}));
  expect(drawn().coordinates).toBe(coordinates);
  expect(lineDashPattern[0]).toBeCloseTo(111_195 / 40, -1);
});

test('the map tells its scale when it comes to rest', () => {
  const onScale = jest.fn();
  render(map({onScale}));
  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {width: 400, height: 600}},
  });
  fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', {
    latitude: 60,
    longitudeDelta: 0.01,
  });
  expect(onScale).toHaveBeenCalledWith(expect.closeTo(556 / 400, 2));
});
