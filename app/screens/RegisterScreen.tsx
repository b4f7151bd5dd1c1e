import {registrationSchema} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import Card from '../components/shared/Card';
import FormField from '../components/shared/FormField';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import SubmitButton from '../components/shared/SubmitButton';
import {emailInput} from '../components/signIn/credentialInputs';
import NewPasswordField from '../components/signIn/NewPasswordField';
import {useFormat} from '../context/FormatContext';
import type {ScreenProps} from '../navigation/routes';
import {register} from '../redux/actions/session';
import {useAppDispatch} from '../redux/hooks';
import {nextKeyTo, useSchemaForm} from '../utils/useSchemaForm';

const RegisterScreen = ({route}: ScreenProps<'Register'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {language} = useFormat();
  const {form, submit} = useSchemaForm(
    registrationSchema,
    {displayName: '', email: route.params.email, password: '', language},
    registration => dispatch(register(registration)),
    {email_taken: 'email'},
  );

  return (
    <Screen
      title={t('account.register.title')}
      subtitle={t('account.register.subtitle')}>
      <ScrollBody>
        <Card>
          <FormField
            control={form.control}
            name="displayName"
            label={t('account.register.name')}
            autoComplete="name"
            {...nextKeyTo(form, 'email')}
          />
          <FormField
            control={form.control}
            name="email"
            label={t('account.email')}
            {...nextKeyTo(form, 'password')}
            {...emailInput}
          />
          <NewPasswordField
            control={form.control}
            name="password"
            label={t('account.password')}
            onSubmitEditing={submit.run}
          />
          <SubmitButton title={t('account.register.title')} action={submit} />
        </Card>
      </ScrollBody>
    </Screen>
  );
};

export default RegisterScreen;
