import {
  AGE_CLASSES,
  ageClassOf,
  foldForSearch,
  type AgeClass,
  type Camel,
  type Sex,
} from '@midmar/core';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {useMemo, useReducer} from 'react';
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

/** Narrows camels by name, microchip or registration number, age class and sex, and keeps their order. */
export const useCamelSearch = (camels: readonly Camel[]) => {
  const thisYear = useThisYear();
  const [wanted, narrow] = useReducer(
    (before: Wanted, change: Partial<Wanted>) => ({...before, ...change}),
    ANY_CAMEL,
  );

  // Folded ahead of the first keystroke, which then only compares.
  const entries = useMemo(
    () =>
      camels.map(camel => ({
        camel,
        text: searchTextOf(camel),
        ageClass: ageClassOf(camel, thisYear),
      })),
    [camels, thisYear],
  );

  const matches = useMemo(() => {
    const folded = foldForSearch(wanted.query);
    return entries
      .filter(
        ({camel, text, ageClass}) =>
          text.includes(folded) &&
          ageClass === (wanted.ageClass ?? ageClass) &&
          camel.sex === (wanted.sex ?? camel.sex),
      )
      .map(({camel}) => camel);
  }, [entries, wanted]);

  const ageClasses = useMemo(() => {
    const held = new Set(entries.map(({ageClass}) => ageClass));
    return AGE_CLASSES.filter(
      each => held.has(each) || each === wanted.ageClass,
    );
  }, [entries, wanted.ageClass]);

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
