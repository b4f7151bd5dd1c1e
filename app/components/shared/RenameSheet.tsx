import {useTranslation} from 'react-i18next';
import type {ZodType} from 'zod';
import {useSchemaForm} from '../../utils/useSchemaForm';
import FormField from './FormField';
import Sheet from './Sheet';
import SubmitButton from './SubmitButton';

interface Named {
  displayName?: string;
}

interface RenameSheetProps {
  title: string;
  label: string;
  name: string;
  schema: ZodType<Named, Named>;
  onRename: (changes: Named) => Promise<unknown>;
  onClose: () => void;
}

const RenameSheet = ({
  title,
  label,
  name,
  schema,
  onRename,
  onClose,
}: RenameSheetProps) => {
  const {t} = useTranslation();
  const {form, submit} = useSchemaForm(
    schema,
    {displayName: name},
    async changes => {
      if (changes.displayName !== name) {
        await onRename(changes);
      }
      onClose();
    },
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <FormField
        control={form.control}
        name="displayName"
        label={label}
        onSubmitEditing={submit.run}
      />
      <SubmitButton title={t('common.save')} action={submit} />
    </Sheet>
  );
};

export default RenameSheet;
