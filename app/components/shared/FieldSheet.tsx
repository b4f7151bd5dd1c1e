import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useSchemaForm} from '../../utils/useSchemaForm';
import FormField from './FormField';
import Sheet from './Sheet';
import SubmitButton from './SubmitButton';
import type {TextFieldProps} from './TextField';

interface FieldSheetProps<Value> extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'inputMode'
> {
  title: string;
  value: Value;
  schema: z.ZodType<Value>;
  /** Not called if the value is unchanged. */
  onSave: (value: Value) => unknown;
  onClose: () => void;
}

/** Changes one value by typing. */
const FieldSheet = <Value,>({
  title,
  value,
  schema,
  onSave,
  onClose,
  ...field
}: FieldSheetProps<Value>) => {
  const {t} = useTranslation();
  const {form, submit} = useSchemaForm(
    z.object({value: schema}),
    {value: String(value)},
    async typed => {
      if (typed.value !== value) {
        await onSave(typed.value);
      }
      onClose();
    },
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <FormField
        control={form.control}
        name="value"
        selectTextOnFocus
        onSubmitEditing={submit.run}
        {...field}
      />
      <SubmitButton title={t('common.save')} action={submit} />
    </Sheet>
  );
};

export default FieldSheet;
