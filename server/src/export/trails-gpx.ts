import {setImmediate as nextTurn} from 'node:timers/promises';
import XMLBuilder from 'fast-xml-builder';
import type {EntityManager} from 'typeorm';
import {isoOf} from '../database/iso-sql.ts';
import type {ExportedRound} from './exported-round.ts';

interface Trail {
  lane: number;
  points: [lat: number, lng: number, time: string][];
}

const xml = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  stopNodes: ['gpx.trk.trkseg'],
});

/** Names hold no control characters, which leaves two that XML forbids. */
const asXmlText = (name: string) => name.replace(/[\ufffe\uffff]/g, '\ufffd');

const TRAILS = `
  SELECT lane, json_agg(json_build_array(lat, lng, ${isoOf('t')}) ORDER BY seq) AS points
  FROM round_points WHERE "roundId" = $1 GROUP BY lane ORDER BY lane`;

const segmentOf = (points: Trail['points']) =>
  xml.build({
    trkpt: points.map(([lat, lng, time]) => ({
      '@lat': lat.toFixed(7),
      '@lon': lng.toFixed(7),
      time,
    })),
  });

/** GPX 1.1, with one track for each camel that has points. */
export const trailsGpx = async (
  manager: EntityManager,
  {race, round, nameOf}: ExportedRound,
): Promise<string> => {
  const trails = await manager.query<Trail[]>(TRAILS, [round.id]);
  const tracks = [];
  for (const {lane, points} of trails) {
    tracks.push({
      name: asXmlText(nameOf(round.camelIds[lane] as string)),
      trkseg: segmentOf(points),
    });
    // A full field written at once would hold up every other request.
    await nextTurn();
  }
  return xml.build({
    '?xml': {'@version': '1.0', '@encoding': 'UTF-8'},
    gpx: {
      '@version': '1.1',
      '@creator': 'Midmar',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: {
        name: asXmlText(round.name),
        desc: asXmlText(race.name),
        time: round.startedAt?.toISOString(),
      },
      trk: tracks,
    },
  });
};
