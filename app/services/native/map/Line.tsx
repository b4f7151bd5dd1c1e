import {metresBetween} from '@midmar/core';
import {pairs, sum} from 'd3-array';
import {memo} from 'react';
import {PixelRatio, Platform} from 'react-native';
import {Polyline} from 'react-native-maps';
import type {MapLine} from '../../map';
import {toCoordinate} from './coordinate';

const DASH_DP = 8;
const DASHES_PER_LINE = 20;

// Android measures dashes in pixels, and iOS in metres on the ground.
const dashPattern = (points: MapLine['points']) => {
  const dash =
    Platform.OS === 'android'
      ? PixelRatio.getPixelSizeForLayoutSize(DASH_DP)
      : Math.max(1, sum(pairs(points, metresBetween)) / (2 * DASHES_PER_LINE));
  return [dash, dash];
};

const Line = ({points, color, widthDp, dashed}: MapLine) =>
  // Given no points, iOS would go on showing the old ones.
  points.length < 2 ? null : (
    <Polyline
      coordinates={points.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={widthDp}
      lineJoin="round"
      lineCap={dashed ? 'butt' : 'round'}
      lineDashPattern={dashed ? dashPattern(points) : undefined}
    />
  );

export default memo(Line);
