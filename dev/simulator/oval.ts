import type {Place} from '@midmar/core';

export const START_LINE: Place = {lat: 24.985, lng: 55.47};

// WGS 84 at the start line, so that simulated truth is not on the sphere that measuring assumes.
const METRES_PER_DEGREE_NORTH = 110_772.7;
const METRES_PER_DEGREE_EAST = 100_962.3;

const STRAIGHT_M = 900;
const BEND_RADIUS_M = 350;
const LANE_WIDTH_M = 1.2;
const HEADING_RAD = Math.PI / 5;

export const shifted = (
  place: Place,
  eastM: number,
  northM: number,
): Place => ({
  lat: place.lat + northM / METRES_PER_DEGREE_NORTH,
  lng: place.lng + eastM / METRES_PER_DEGREE_EAST,
});

/** Where a lane is after `alongM` of it. The inner lap is about 4 km, run anticlockwise. */
export const placeOnOval = (alongM: number, lane = 0): Place => {
  const radiusM = BEND_RADIUS_M + lane * LANE_WIDTH_M;
  const halfLapM = STRAIGHT_M + Math.PI * radiusM;
  const inHalfM = alongM % halfLapM;
  const turned = Math.max(0, inHalfM - STRAIGHT_M) / radiusM;
  // The second half of a lap mirrors the first through the centre.
  const side = Math.floor(alongM / halfLapM) % 2 === 0 ? 1 : -1;
  const fromCentreM =
    Math.min(inHalfM, STRAIGHT_M) - STRAIGHT_M / 2 + radiusM * Math.sin(turned);
  const aheadM = STRAIGHT_M / 2 + side * fromCentreM;
  const leftM = BEND_RADIUS_M - side * radiusM * Math.cos(turned);
  return shifted(
    START_LINE,
    aheadM * Math.sin(HEADING_RAD) - leftM * Math.cos(HEADING_RAD),
    aheadM * Math.cos(HEADING_RAD) + leftM * Math.sin(HEADING_RAD),
  );
};
