import {
  AGE_CLASSES,
  ageClassOf,
  foldForSearch,
  type AgeClass,
  type Camel,
  type Sex,
} from '@midmar/core';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {useMemo, useState} from 'react';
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
  const [wanted, setWanted] = useState(ANY_CAMEL);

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
    const query = foldForSearch(wanted.query);
    return entries
      .filter(
        ({camel, text, ageClass}) =>
          text.includes(query) &&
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

  const narrow = (change: Partial<Wanted>) =>
    setWanted(before => ({...before, ...change}));

  return {
    ...wanted,
    matches,
    /** The classes that are worth offering as filters. */
    ageClasses,
    narrow,
    setQuery: (query: string) => narrow({query}),
    clear: () => setWanted(ANY_CAMEL),
  };
};

export type CamelSearch = ReturnType<typeof useCamelSearch>;
