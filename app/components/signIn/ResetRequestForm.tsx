import {resetRequestSchema} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {requestPasswordReset} from '../../redux/actions/session';
import {useAppDispatch} from '../../redux/hooks';
import {useSchemaForm} from '../../utils/useSchemaForm';
import Card from '../shared/Card';
import FormField from '../shared/FormField';
import SubmitButton from '../shared/SubmitButton';
import Txt from '../shared/Txt';
import {emailInput} from './credentialInputs';

interface ResetRequestFormProps {
  email: string;
  onSent: (email: string) => void;
}

const ResetRequestForm = ({email, onSent}: ResetRequestFormProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {form, submit} = useSchemaForm(
    resetRequestSchema,
    {email},
    async request => {
      await dispatch(requestPasswordReset(request));
      onSent(request.email);
    },
  );

  return (
    <Card>
      <Txt color="muted">{t('account.reset.intro')}</Txt>
      <FormField
        control={form.control}
        name="email"
        label={t('account.email')}
        onSubmitEditing={submit.run}
        {...emailInput}
      />
      <SubmitButton title={t('account.reset.send')} action={submit} />
    </Card>
  );
};

export default ResetRequestForm;
