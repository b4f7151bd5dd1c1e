import * as z from 'zod';

export const fieldProblemSchema = z.object({
  field: z.string(),
  problem: z.enum([
    'required',
    'invalid',
    'too_short',
    'too_long',
    'too_small',
    'too_big',
    'too_few',
    'too_many',
    'not_an_email',
    'not_a_date',
    'not_a_whole_number',
    'ambiguous_number',
    'control_character',
    'repeated',
  ]),
  /** The bound that was passed, for the `too_` problems. */
  limit: z.number().optional(),
});
export type FieldProblem = z.infer<typeof fieldProblemSchema>;
export type Problem = FieldProblem['problem'];

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

const BELOW: Partial<Record<string, Problem>> = {
  string: 'too_short',
  array: 'too_few',
};
const ABOVE: Partial<Record<string, Problem>> = {
  string: 'too_long',
  array: 'too_many',
};
const FORMATS: Partial<Record<string, Problem>> = {
  email: 'not_an_email',
  date: 'not_a_date',
  datetime: 'not_a_date',
};

/** Options for a custom zod check that fails with the given problem. */
export const failsAs = (problem: Problem) => ({params: {problem}});

/** Names a zod issue in the terms that the server sends and the app translates. */
export const problemOf = (issue: Issue): Omit<FieldProblem, 'field'> => {
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'string' && issue.minimum === 1
        ? {problem: 'required'}
        : {
            problem: BELOW[issue.origin] ?? 'too_small',
            limit: Number(issue.minimum),
          };
    case 'too_big':
      return {
        problem: ABOVE[issue.origin] ?? 'too_big',
        limit: Number(issue.maximum),
      };
    case 'invalid_format':
      return {problem: FORMATS[issue.format] ?? 'invalid'};
    case 'custom':
      return {
        problem: fieldProblemSchema.shape.problem
          .catch('invalid')
          .parse(issue.params?.problem),
      };
    default:
      if (issue.input == null) {
        return {problem: 'required'};
      }
      return {
        problem:
          issue.code === 'invalid_type' && issue.expected === 'int'
            ? 'not_a_whole_number'
            : 'invalid',
      };
  }
};

export type Checked<T> =
  {ok: true; value: T} | {ok: false; fields: FieldProblem[]};

export const checkInput = <T>(
  schema: z.ZodType<T>,
  input: unknown,
): Checked<T> => {
  const result = schema.safeParse(input, {reportInput: true});
  return result.success
    ? {ok: true, value: result.data}
    : {
        ok: false,
        fields: result.error.issues.map(issue => ({
          field: issue.path.join('.'),
          ...problemOf(issue),
        })),
      };
};
