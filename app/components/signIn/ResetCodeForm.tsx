import {passwordResetSchema, RESET_CODE_LIFE_MIN} from '@midmar/core';
import Mail from 'lucide-react-native/icons/mail';
import {useTranslation} from 'react-i18next';
import {resetPassword} from '../../redux/actions/session';
import {useAppDispatch} from '../../redux/hooks';
import {nextKeyTo, useSchemaForm} from '../../utils/useSchemaForm';
import Button from '../shared/Button';
import Card from '../shared/Card';
import FormField from '../shared/FormField';
import Notice from '../shared/Notice';
import SubmitButton from '../shared/SubmitButton';
import NewPasswordField from './NewPasswordField';

interface ResetCodeFormProps {
  email: string;
  onAskAgain: () => void;
}

const ResetCodeForm = ({email, onAskAgain}: ResetCodeFormProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {form, submit} = useSchemaForm(
    passwordResetSchema,
    {email, code: '', password: ''},
    reset => dispatch(resetPassword(reset)),
    {wrong_reset_code: 'code'},
  );

  return (
    <Card>
      <Notice
        tone="good"
        icon={Mail}
        text={t('account.reset.sent', {email, minutes: RESET_CODE_LIFE_MIN})}
      />
      <FormField
        control={form.control}
        name="code"
        label={t('account.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        leftToRight
        {...nextKeyTo(form, 'password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('account.newPassword')}
        onSubmitEditing={submit.run}
      />
      <SubmitButton title={t('account.reset.action')} action={submit} />
      <Button
        kind="quiet"
        title={t('account.reset.again')}
        onPress={onAskAgain}
      />
    </Card>
  );
};

export default ResetCodeForm;
