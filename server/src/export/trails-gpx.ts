import XMLBuilder from 'fast-xml-builder';
import type {EntityManager} from 'typeorm';
import {epochMsOf} from '../fix-log/epoch-sql.ts';
import type {ExportedRound} from './exported-round.ts';

interface Trail {
  lane: number;
  points: [t: number, lat: number, lng: number][];
}

const xml = new XMLBuilder({ignoreAttributes: false, attributeNamePrefix: '@'});

/** Names hold no control characters, which leaves two that XML forbids. */
const asXmlText = (name: string) => name.replace(/[\ufffe\uffff]/g, '\ufffd');

const trackPointOf = ([t, lat, lng]: Trail['points'][number]) => ({
  '@lat': lat.toFixed(7),
  '@lon': lng.toFixed(7),
  time: new Date(t).toISOString(),
});

/** GPX 1.1, with one track for each camel that has points. */
export const trailsGpx = async (
  manager: EntityManager,
  {race, round, nameOf}: ExportedRound,
): Promise<string> => {
  const trails = await manager.query<Trail[]>(
    `SELECT lane, json_agg(ARRAY[${epochMsOf('t')}, lat, lng] ORDER BY seq) AS points
     FROM round_points WHERE "roundId" = $1 GROUP BY lane ORDER BY lane`,
    [round.id],
  );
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
      trk: trails.map(({lane, points}) => ({
        name: asXmlText(nameOf(round.camelIds[lane] as string)),
        trkseg: {trkpt: points.map(trackPointOf)},
      })),
    },
  });
};
