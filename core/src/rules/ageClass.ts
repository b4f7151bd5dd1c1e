import type {Sex} from '../contract/camels.ts';
import type {FieldProblem} from '../input/problems.ts';

const YOUNG_CLASSES = [
  'mafareed',
  'haqayeq',
  'laqaya',
  'jethaa',
  'thanaya',
] as const;

export const AGE_CLASSES = [...YOUNG_CLASSES, 'heel', 'zumool'] as const;
export type AgeClass = (typeof AGE_CLASSES)[number];

/** Venues differ, so these are presets and never rules. */
export const USUAL_DISTANCE_M: Record<AgeClass, number> = {
  mafareed: 2000,
  haqayeq: 4000,
  laqaya: 5000,
  jethaa: 6000,
  thanaya: 8000,
  heel: 8000,
  zumool: 8000,
};

/** Null for an unknown birth year, and for a calf born this year. */
export const ageClassOf = (
  camel: {birthYear?: number | null; sex: Sex},
  thisYear: number,
): AgeClass | null => {
  if (camel.birthYear == null || camel.birthYear >= thisYear) {
    return null;
  }
  const age = thisYear - camel.birthYear;
  return YOUNG_CLASSES[age - 1] ?? (camel.sex === 'female' ? 'heel' : 'zumool');
};

const EARLIEST_ZONE_MS = 14 * 3_600_000;

/** A birth year may not lie ahead of the year in every time zone. */
export const birthYearProblem = (
  birthYear: number | null | undefined,
  now: number,
): FieldProblem | null => {
  const limit = new Date(now + EARLIEST_ZONE_MS).getUTCFullYear();
  return birthYear != null && birthYear > limit
    ? {field: 'birthYear', problem: 'too_big', limit}
    : null;
};
