import {METRES_PER_DEGREE} from '@midmar/core';
import type {TFunction} from 'i18next';
import {laneColor, palette} from '../../assets/theme';
import type {LatLng, MapLine, MapMarker} from '../../services/map';
import {eastScaleAt} from '../../utils/camera';
import {initialOf} from '../../utils/useCamelWords';
import type {Whereabouts} from './whereabouts';

/** Camels that share one marker, which stands where the first does. */
interface Huddle {
  position: LatLng;
  members: [Whereabouts, ...Whereabouts[]];
}

const MARKER_DP = 32;
const GLIDE_MS = 1500;

/** Joins the camels whose markers would overlap at this scale. */
export const huddlesOf = (
  camels: readonly Whereabouts[],
  metresPerDp: number,
): Huddle[] => {
  const reachDeg = (MARKER_DP * metresPerDp) / METRES_PER_DEGREE;
  const huddles: Huddle[] = [];
  for (const camel of camels) {
    const position = camel.fix?.position;
    if (position) {
      // Measured flat, as the map is drawn: a haversine for each pair is slow in a large stable.
      const eastScale = eastScaleAt(position.lat);
      const near = huddles.find(
        ({position: {lat, lng}}) =>
          (lat - position.lat) ** 2 + ((lng - position.lng) * eastScale) ** 2 <
          reachDeg ** 2,
      );
      if (near) {
        near.members.push(camel);
      } else {
        huddles.push({position, members: [camel]});
      }
    }
  }
  return huddles;
};

/** One camel's initial in its colour, or the count of several. */
export const huddleMarker = (
  {position, members}: Huddle,
  t: TFunction,
  chosenId?: string,
): MapMarker => {
  const [{camel, lane}] = members;
  return {
    id: camel.id,
    kind: 'camel',
    position,
    zIndex: camel.id === chosenId ? 2 : 1,
    glideMs: GLIDE_MS,
    ...(members.length > 1
      ? {
          color: palette.ink,
          label: String(members.length),
          accessibilityLabel: t('common.camelCount', {count: members.length}),
        }
      : {
          color: laneColor(lane),
          label: initialOf(camel.name),
          accessibilityLabel: camel.name,
        }),
  };
};

export const youMarker = (position: LatLng, name: string): MapMarker => ({
  id: 'you',
  kind: 'you',
  position,
  color: palette.blue,
  accessibilityLabel: name,
});

export const routeLine = (from: LatLng, to: LatLng): MapLine => ({
  id: 'route',
  points: [from, to],
  color: palette.blue,
  widthDp: 4,
  dashed: true,
});
