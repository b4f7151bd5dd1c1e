import {memo} from 'react';
import type {MapLine} from '../../../../app/services/map';
import {svgPointsOf} from './projection';

const Line = ({id, points, color, widthDp, dashed}: MapLine) => (
  <polyline
    data-testid={dashed ? 'map-dashed-line' : 'map-line'}
    data-id={id}
    points={svgPointsOf(points)}
    stroke={color}
    strokeWidth={widthDp}
    strokeDasharray={dashed ? widthDp * 2.2 : undefined}
  />
);

export default memo(Line);
