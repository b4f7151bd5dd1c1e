import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useProblemText} from '../../utils/useSchemaForm';
import TextField, {type TextFieldProps} from './TextField';

export interface FormFieldProps<Typed extends FieldValues, Clean> extends Omit<
  TextFieldProps,
  'error'
> {
  control: Control<Typed, unknown, Clean>;
  name: FieldPath<Typed>;
}

/** A `TextField` bound to one value of a `useSchemaForm`. */
const FormField = <Typed extends FieldValues, Clean>({
  control,
  name,
  ...input
}: FormFieldProps<Typed, Clean>) => {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name});
  // A number field holds a number or null until it is typed in.
  const held = value as string | number | null | undefined;
  const problem = useProblemText(input.label, fieldState.error);
  return (
    <TextField
      ref={ref}
      value={String(held ?? '')}
      error={problem}
      onChangeText={onChange}
      onBlur={onBlur}
      {...input}
    />
  );
};

export default FormField;
