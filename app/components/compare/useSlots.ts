import type {PastRun} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import type {Read} from '../../models/read';
import type {RunRef} from '../../navigation/routes';
import {useAppSelector, useRoundStats} from '../../redux/hooks';
import {selectCachedRuns, selectRound} from '../../redux/selectors/records';
import {useCamelNames} from '../../utils/useCamelWords';

/** One of the chosen runs, which may not have loaded yet. */
export interface Slot {
  index: number;
  /** Gives it its colour. Runs of one round keep those of its results. */
  lane: number;
  letter: string;
  camelName: string;
  /** With its letter, if another run has a camel of that name. */
  name: string;
  run: PastRun | undefined;
  read: Read<unknown>;
}

export interface Contender extends Slot {
  run: PastRun;
}

export const isSameRun = (a: RunRef, b: RunRef): boolean =>
  a.roundId === b.roundId && a.camelId === b.camelId;

export const useSlots = (refs: RunRef[]): Slot[] => {
  const {t} = useTranslation();
  const nameOf = useCamelNames();
  const held = useAppSelector(selectCachedRuns);
  const round = useAppSelector(state => selectRound(state, refs[0]?.roundId));
  const shareRound = refs.every(({roundId}) => roundId === round?.id);
  const reads = [
    {letter: t('compare.letter.a'), read: useRoundStats(refs[0]?.roundId)},
    {letter: t('compare.letter.b'), read: useRoundStats(refs[1]?.roundId)},
    {letter: t('compare.letter.c'), read: useRoundStats(refs[2]?.roundId)},
    {letter: t('compare.letter.d'), read: useRoundStats(refs[3]?.roundId)},
  ];
  return reads.flatMap(({letter, read}, index) => {
    const ref = refs[index];
    if (!ref) {
      return [];
    }
    const camelName = nameOf(ref.camelId);
    const namesakes = refs.filter(({camelId}) => nameOf(camelId) === camelName);
    return {
      index,
      lane: round && shareRound ? round.camelIds.indexOf(ref.camelId) : index,
      letter,
      camelName,
      name:
        namesakes.length > 1
          ? t('compare.lettered', {name: camelName, letter})
          : camelName,
      run: held.find(run => isSameRun(run, ref)),
      read,
    };
  });
};
