import {speedIn, SPLIT_M} from '@midmar/core';
import {stringify} from 'csv-stringify/sync';
import {range, round as roundTo} from 'es-toolkit';
import type {EntityManager} from 'typeorm';
import {ResultEntity} from '../results/result.entity.ts';
import type {ExportedRound} from './exported-round.ts';

type Column = [
  heading: string,
  cell: (result: ResultEntity) => string | number | null,
];

const tenths = (value: number | null | undefined) =>
  value ? roundTo(value, 1) : null;

const splitColumns = ({round, words}: ExportedRound) =>
  range(Math.ceil(round.distanceM / SPLIT_M)).map((index): Column => [
    words.split(Math.min((index + 1) * SPLIT_M, round.distanceM)),
    // Only a finisher's last stretch ends where its column does.
    ({splits, finished, lastStretch}) =>
      tenths(splits[index] ?? (finished ? lastStretch?.timeS : null)),
  ]);

const columnsOf = (exported: ExportedRound): Column[] => {
  const {race, round, nameOf, words, speedUnit} = exported;
  const speed = (speedMs: number) => tenths(speedIn(speedUnit, speedMs));
  const remarksOf = ({finished, marks}: ResultEntity) =>
    [
      ...(finished ? [] : [words.didNotFinish]),
      ...marks.map(mark => words[mark]),
    ].join(' / ');
  return [
    [words.race, () => race.name],
    [words.round, () => round.name],
    [words.date, () => race.date],
    [words.place, result => (result.finished ? result.rank : null)],
    [words.camel, result => nameOf(result.camelId)],
    [words.totalTime, result => tenths(result.totalTimeS)],
    [words.runningTime, result => tenths(result.runningTimeS)],
    [words.distance, result => Math.round(result.distanceM)],
    [
      `${words.average} (${words[speedUnit]})`,
      result => speed(result.avgSpeedMs),
    ],
    [
      `${words.topSpeed} (${words[speedUnit]})`,
      result => speed(result.topSpeedMs),
    ],
    [words.remarks, remarksOf],
    ...splitColumns(exported),
  ];
};

/** One row for each camel, winner first. */
export const resultsCsv = async (
  manager: EntityManager,
  exported: ExportedRound,
): Promise<string> => {
  const results = await manager.find(ResultEntity, {
    where: {roundId: exported.round.id},
    order: {rank: 'ASC'},
  });
  const columns = columnsOf(exported);
  return stringify(
    [
      columns.map(([heading]) => heading),
      ...results.map(result => columns.map(([, cell]) => cell(result))),
    ],
    // Excel reads UTF-8 only after a byte order mark.
    {
      bom: true,
      record_delimiter: 'windows',
      quoted_string: true,
      escape_formulas: true,
    },
  );
};
