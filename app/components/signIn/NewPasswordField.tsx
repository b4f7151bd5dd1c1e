import {MIN_PASSWORD_LENGTH} from '@midmar/core';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import FormField, {type FormFieldProps} from '../shared/FormField';
import {passwordInput} from './credentialInputs';

const NewPasswordField = <Typed extends FieldValues, Clean>(
  field: FormFieldProps<Typed, Clean>,
) => {
  const {t} = useTranslation();

  return (
    <FormField
      {...passwordInput}
      autoComplete="new-password"
      hint={t('account.passwordHint', {limit: MIN_PASSWORD_LENGTH})}
      {...field}
    />
  );
};

export default NewPasswordField;
