import {
  AGE_CLASSES,
  ageClassOf,
  foldForSearch,
  type AgeClass,
  type Camel,
  type Sex,
} from '@midmar/core';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {useEffect, useMemo, useReducer} from 'react';
import {useThisYear} from './useCamelWords';

interface Wanted {
  query: string;
  ageClass: AgeClass | null;
  sex: Sex | null;
}

const ANY_CAMEL: Wanted = {query: '', ageClass: null, sex: null};

/** Folded text has no spaces, so a match cannot run from one field into the next. */
const searchTextOf = weakMapMemoize((camel: Camel) =>
  [camel.name, camel.microchipNo, camel.registrationNo]
    .flatMap(text => (text ? foldForSearch(text) : []))
    .join(' '),
);

const FOLDED_AT_ONCE = 250;
const BETWEEN_FOLDS_MS = 50;

/** Folds a few at a time once the list is drawn, so that neither the start nor the first key waits for it. */
const foldAhead = (camels: readonly Camel[]) => {
  const waiting = [...camels];
  const timer = setInterval(() => {
    waiting.splice(0, FOLDED_AT_ONCE).forEach(camel => searchTextOf(camel));
    if (waiting.length === 0) {
      clearInterval(timer);
    }
  }, BETWEEN_FOLDS_MS);
  return () => clearInterval(timer);
};

/** Narrows camels by name, microchip or registration number, age class and sex, and keeps their order. */
export const useCamelSearch = (camels: readonly Camel[]) => {
  const thisYear = useThisYear();
  const [wanted, narrow] = useReducer(
    (before: Wanted, change: Partial<Wanted>) => ({...before, ...change}),
    ANY_CAMEL,
  );

  useEffect(() => foldAhead(camels), [camels]);

  const matches = useMemo(() => {
    const {ageClass, sex} = wanted;
    const folded = foldForSearch(wanted.query);
    return camels.filter(
      camel =>
        (!folded || searchTextOf(camel).includes(folded)) &&
        (!ageClass || ageClassOf(camel, thisYear) === ageClass) &&
        (!sex || camel.sex === sex),
    );
  }, [camels, thisYear, wanted]);

  const ageClasses = useMemo(() => {
    const held = new Set(camels.map(camel => ageClassOf(camel, thisYear)));
    return AGE_CLASSES.filter(
      each => held.has(each) || each === wanted.ageClass,
    );
  }, [camels, thisYear, wanted.ageClass]);

  const {query, ...chosen} = wanted;
  return {
    query,
    matches,
    /** The props of `CamelFilters`. */
    filters: {...chosen, ageClasses, onChange: narrow},
    setQuery: (query: string) => narrow({query}),
    clear: () => narrow(ANY_CAMEL),
  };
};

export type CamelSearch = ReturnType<typeof useCamelSearch>;
