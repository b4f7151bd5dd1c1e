import {checkInput, fieldProblemSchema, type FieldProblem} from '@midmar/core';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormSetFocus,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ZodType} from 'zod';
import {failureOf, type FailureCode} from '../models/failure';
import {useAction} from './useAction';
import {useKeptDraft} from './useKeptDraft';

/** The type of a field's error whose message is the code of the server's refusal. */
const REFUSED = 'refused';

/** A problem as the form holds it: untranslated, so that it follows a change of language. */
const fieldErrorOf = ({problem, limit}: FieldProblem): FieldError => ({
  type: problem,
  message: String(limit ?? ''),
});

export const useProblemText = (
  label: string,
  error?: Partial<Pick<FieldError, 'type' | 'message'>>,
): string | undefined => {
  const {t} = useTranslation();
  if (error?.type === REFUSED) {
    return t(`failures.${error.message as FailureCode}`);
  }
  return (
    error &&
    t(`problems.${fieldProblemSchema.shape.problem.parse(error.type)}`, {
      label,
      limit: error.message,
    })
  );
};

/** A form checked by the schema that the server uses. `submit` hands the cleaned values to `onValid`. */
export const useSchemaForm = <Typed extends FieldValues, Clean>(
  schema: ZodType<Clean, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
  onValid: (values: Clean) => unknown,
  /** The refusals that are about one field, and show beside it. */
  fieldOf: Partial<Record<FailureCode, FieldPath<NoInfer<Typed>>>> = {},
) => {
  const form = useForm<Typed, unknown, Clean>({
    defaultValues,
    resolver: typed => {
      const checked = checkInput(schema, typed);
      if (checked.ok) {
        return {values: checked.value, errors: {}};
      }
      // Reversed, so that a field keeps its first problem.
      const errors = checked.fields
        .reverse()
        .map(problem => [problem.field, fieldErrorOf(problem)]);
      return {
        values: {},
        errors: Object.fromEntries(errors) as FieldErrors<Typed>,
      };
    },
  });
  useKeptDraft(form);

  const onFailure = (error: unknown) => {
    const {code} = failureOf(error);
    const name = fieldOf[code];
    if (!name) {
      throw error;
    }
    form.setError(name, {type: REFUSED, message: code}, {shouldFocus: true});
  };
  const submit = useAction(() => form.handleSubmit(onValid)().catch(onFailure));
  return {form, submit};
};

/** A field's props that make the keyboard's Next key lead to the named one. */
export const nextKeyTo = <Typed extends FieldValues>(
  {setFocus}: {setFocus: UseFormSetFocus<Typed>},
  name: FieldPath<NoInfer<Typed>>,
) =>
  ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(name),
  }) as const;
