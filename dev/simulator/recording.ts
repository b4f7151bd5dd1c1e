import {readFile} from 'node:fs/promises';
import {type Fix, foldTyping} from '@midmar/core';
import {parse} from 'csv-parse/sync';
import type {Locator} from './receiver.ts';

/** `t` counts milliseconds from the recording's start. */
export interface RecordedFix extends Fix {
  /** Distance so far by another instrument. */
  referenceM?: number;
}

const REQUIRED_COLUMNS = ['t', 'lat', 'lng'];

const columnsOf = (cells: string[]) =>
  cells.map(cell => foldTyping(cell).toLowerCase().replace(/[ -]/g, '_'));

const isHeader = (cells: string[]) =>
  REQUIRED_COLUMNS.every(name => columnsOf(cells).includes(name));

/** Reads a CSV with the columns `t` (seconds), `lat`, `lng`, and optionally `speed_ms` and `ref_m`. */
export const parseRecording = (csv: Buffer | string): RecordedFix[] => {
  const rows = [',', ';', '\t']
    .map(delimiter =>
      parse(csv, {
        delimiter,
        record_delimiter: ['\r\n', '\n', '\r'],
        bom: true,
        relax_column_count: true,
        relax_quotes: true,
      }),
    )
    .find(table => table.some(isHeader));
  if (!rows) {
    throw new Error('The track has no header with the columns t, lat and lng');
  }
  const headerAt = rows.findIndex(isHeader);
  const columns = columnsOf(rows[headerAt] ?? []);
  const fixes = rows.flatMap((cells, index) =>
    index <= headerAt || isHeader(cells) || foldTyping(cells.join('')) === ''
      ? []
      : fixOf(columns, cells, index + 1),
  );
  if (fixes.length === 0) {
    throw new Error('The track has no rows');
  }
  return fixes;
};

const fixOf = (columns: string[], cells: string[], row: number) => {
  if (cells.slice(columns.length).some(cell => cell.trim() !== '')) {
    throw new Error(`Row ${row} of the track has more cells than its header`);
  }
  const textIn = (column: string) =>
    foldTyping(cells[columns.indexOf(column)] ?? '');
  const required = (column: string) => {
    const text = textIn(column);
    const value = Number(text.replace(',', '.').replace('−', '-'));
    if (text === '' || !Number.isFinite(value)) {
      throw new Error(
        `Row ${row} of the track needs a plain number as ${column}, not "${text}"`,
      );
    }
    return value;
  };
  const optional = (column: string) =>
    textIn(column) === '' ? undefined : required(column);
  return {
    t: Math.round(required('t') * 1000),
    lat: required('lat'),
    lng: required('lng'),
    speedMs: optional('speed_ms'),
    referenceM: optional('ref_m'),
  };
};

export const readRecording = async (path: string): Promise<RecordedFix[]> =>
  parseRecording(await readFile(path));

export interface Replay {
  locate: Locator;
  /** When the last row is played, in epoch milliseconds. */
  endsAt: number;
}

/** Stands at the first row until `startsAt`, then gives the newest row played, under its own time. */
export const replayRecording = (
  recording: readonly RecordedFix[],
  startsAt: number,
): Replay => {
  const rows = recording.toSorted((a, b) => a.t - b.t);
  const shiftMs = startsAt - (rows[0]?.t ?? 0);
  const fixes = rows.map(({t, lat, lng, speedMs}) => ({
    t: t + shiftMs,
    lat,
    lng,
    speedMs,
  }));
  const [first] = fixes;
  return {
    locate: t =>
      fixes.findLast(fix => fix.t <= t) ??
      (first ? {...first, t, speedMs: 0} : null),
    endsAt: fixes.at(-1)?.t ?? startsAt,
  };
};
