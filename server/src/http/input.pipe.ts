import type {ArgumentMetadata, PipeTransform} from '@nestjs/common';
import {checkInput, Refusal} from '@midmar/core';
import {ZodType} from 'zod';

const MAX_PROBLEMS_NAMED = 20;

/** Refuses input that does not fit, naming its fields. `name` is for input that is a single value. */
export const parseInput = <T>(
  schema: ZodType<T>,
  input: unknown,
  name = '',
): T => {
  const checked = checkInput(schema, input);
  if (!checked.ok) {
    throw new Refusal('invalid_input', {
      fields: checked.fields
        .slice(0, MAX_PROBLEMS_NAMED)
        .map(problem => ({...problem, field: problem.field || name})),
    });
  }
  return checked.value;
};

/** Applies the schema in `@Body({schema})`, `@Query({schema})` and `@Param(name, {schema})`. */
export class InputPipe implements PipeTransform {
  transform(value: unknown, {schema, data}: ArgumentMetadata): unknown {
    return schema instanceof ZodType ? parseInput(schema, value, data) : value;
  }
}
