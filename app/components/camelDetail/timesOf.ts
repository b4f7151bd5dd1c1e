import type {DistanceForm, TimeBasis} from '@midmar/core';

/** The times that were asked for, or those from Start where the camel has no running time. */
export const timesOf = (form: DistanceForm, wanted: TimeBasis) => {
  const basis: TimeBasis = form[wanted].best ? wanted : 'elapsed';
  return {basis, ...form[basis]};
};
