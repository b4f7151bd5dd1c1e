import {range} from 'es-toolkit';
import {memo} from 'react';
import {placeOnOval} from '../../../simulator/oval.ts';
import {svgPointsOf} from './projection';

const MIDDLE_LANE = 11;
const TRACK = svgPointsOf(
  range(0, 4080, 15).map(alongM => placeOnOval(alongM, MIDDLE_LANE)),
);
const GATE = svgPointsOf([-2, 24].map(lane => placeOnOval(0, lane)));

/** What map tiles would show: the simulator's oval, at its true place. */
const Ground = () => (
  <>
    <polygon className="map-track" points={TRACK} />
    <polyline className="map-gate" points={GATE} />
  </>
);

export default memo(Ground);
