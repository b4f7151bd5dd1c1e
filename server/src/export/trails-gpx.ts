import XMLBuilder from 'fast-xml-builder';
import type {EntityManager} from 'typeorm';
import {isoOf} from '../database/iso-sql.ts';
import type {ExportedRound} from './exported-round.ts';

interface Trail {
  lane: number;
  pointsXml: string;
}

const xml = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  stopNodes: ['gpx.trk.trkseg'],
});

/** Names hold no control characters, which leaves two that XML forbids. */
const asXmlText = (name: string) => name.replace(/[\ufffe\uffff]/g, '\ufffd');

const degreesOf = (column: string) => `(${column} * 1e7)::bigint * 0.0000001`;

// A point holds only digits. The builder would stall the process for a fifth of a second over a full round's.
const TRAILS = `
  SELECT lane, string_agg(
    '<trkpt lat="' || ${degreesOf('lat')} || '" lon="' || ${degreesOf('lng')} || '"><time>' || ${isoOf('t')} || '</time></trkpt>',
    '' ORDER BY seq
  ) AS "pointsXml"
  FROM round_points WHERE "roundId" = $1 GROUP BY lane ORDER BY lane`;

/** GPX 1.1, with one track for each camel that has points. */
export const trailsGpx = async (
  manager: EntityManager,
  {race, round, nameOf}: ExportedRound,
): Promise<string> => {
  const trails = await manager.query<Trail[]>(TRAILS, [round.id]);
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
      trk: trails.map(({lane, pointsXml}) => ({
        name: asXmlText(nameOf(round.camelIds[lane] as string)),
        trkseg: pointsXml,
      })),
    },
  });
};
