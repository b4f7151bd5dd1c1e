import {decodePath} from '@midmar/core';
import Svg, {Circle, Polyline} from 'react-native-svg';
import {palette} from '../../assets/theme';
import {sketchOf} from './sketch';

interface TrailSketchProps {
  path: string;
}

const SIZE_DP = 84;
const TRAIL_DP = 70;

/** The shape of a run with no map under it, and a gold dot where it ended. */
const TrailSketch = ({path}: TrailSketchProps) => {
  const points = sketchOf(decodePath(path)).map(point =>
    point.map(share => SIZE_DP / 2 + share * TRAIL_DP),
  );
  const end = points.at(-1);
  return (
    end && (
      <Svg width={SIZE_DP} height={SIZE_DP}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={palette.white}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={end[0]} cy={end[1]} r={6} fill={palette.gold} />
      </Svg>
    )
  );
};

export default TrailSketch;
