import {Readable} from 'node:stream';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {memoize} from 'es-toolkit';
import {stringify, type TNode} from 'txml';
import type {EntityManager} from 'typeorm';
import {packedRowsSql, unpackRows} from '../database/packed-rows.ts';
import {epochMsOf} from '../fix-log/epoch-sql.ts';
import type {ExportedRound} from './exported-round.ts';

type PointRow = [seq: number, t: number, lat: number, lng: number];

interface Trail {
  lane: number;
  points: Buffer;
}

const TRAILS = `
  SELECT lane, ${packedRowsSql(['seq', epochMsOf('t'), 'lat', 'lng'])} AS points
  FROM round_points WHERE "roundId" = $1 GROUP BY lane ORDER BY lane`;

const element = (
  tagName: string,
  children: TNode['children'],
  attributes: TNode['attributes'] = {},
): TNode => ({tagName, attributes, children});

/** Users' text, as escaped XML. It holds no control characters, which leaves two that XML forbids. */
const textXml = (tagName: string, text: string) =>
  stringify(element(tagName, [text.replace(/[\ufffe\uffff]/g, '\ufffd')]), {
    encodeEntities: true,
  });

/** Printing a date is slow, and a field's points share their seconds. */
const timePrinter = () => {
  const isoSecondOf = memoize((epochS: number) =>
    new Date(epochS * 1000).toISOString().replace('.000Z', ''),
  );
  return (t: number) =>
    `${isoSecondOf(Math.floor(t / 1000))}.${String(t % 1000).padStart(3, '0')}Z`;
};

const trackXml = (
  name: string,
  points: PointRow[],
  isoOf: (t: number) => string,
) => {
  const segment = points.map(([, t, lat, lng]) =>
    element('trkpt', [element('time', [isoOf(t)])], {
      lat: lat.toFixed(7),
      lon: lng.toFixed(7),
    }),
  );
  return stringify(
    element('trk', [textXml('name', name), element('trkseg', segment)]),
  );
};

const tracklessXml = ({race, round}: ExportedRound) => {
  const metadata = element('metadata', [
    textXml('name', round.name),
    textXml('desc', race.name),
    element('time', [(round.startedAt as Date).toISOString()]),
  ]);
  return stringify([
    element('?xml', [], {version: '1.0', encoding: 'UTF-8'}),
    element('gpx', [metadata], {
      version: '1.1',
      creator: 'Midmar',
      xmlns: 'http://www.topografix.com/GPX/1/1',
    }),
  ]);
};

// A track at a time, so that each is compressed while the next is written, and other requests get a turn.
async function* partsOf(exported: ExportedRound, trails: Trail[]) {
  const {round, nameOf} = exported;
  const trackless = tracklessXml(exported);
  const closingTagAt = trackless.lastIndexOf('<');
  const isoOf = timePrinter();
  yield trackless.slice(0, closingTagAt);
  for (const {lane, points} of trails) {
    const name = nameOf(round.camelIds[lane] as string);
    yield trackXml(name, unpackRows<PointRow>(points, 4), isoOf);
    await nextTurn();
  }
  yield trackless.slice(closingTagAt);
}

/** GPX 1.1, with one track for each camel that has points. */
export const trailsGpx = async (
  manager: EntityManager,
  exported: ExportedRound,
): Promise<Readable> => {
  const trails = await manager.query<Trail[]>(TRAILS, [exported.round.id]);
  return Readable.from(partsOf(exported, trails));
};
