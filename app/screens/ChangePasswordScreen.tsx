import {passwordChangeSchema} from '@midmar/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/shared/Button';
import Card from '../components/shared/Card';
import EmptyState from '../components/shared/EmptyState';
import FormField from '../components/shared/FormField';
import Notice from '../components/shared/Notice';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import SubmitButton from '../components/shared/SubmitButton';
import {passwordInput} from '../components/signIn/credentialInputs';
import NewPasswordField from '../components/signIn/NewPasswordField';
import type {ScreenProps} from '../navigation/routes';
import {changePassword} from '../redux/actions/session';
import {useAppDispatch} from '../redux/hooks';
import {nextKeyTo, useSchemaForm} from '../utils/useSchemaForm';

const ChangePasswordScreen = ({navigation}: ScreenProps<'ChangePassword'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [changed, setChanged] = useState(false);
  const {form, submit} = useSchemaForm(
    passwordChangeSchema,
    {currentPassword: '', newPassword: ''},
    async change => {
      await dispatch(changePassword(change));
      setChanged(true);
    },
    {wrong_password: 'currentPassword'},
  );

  return (
    <Screen title={t('account.changePassword.title')}>
      <ScrollBody>
        {changed ? (
          <EmptyState
            icon={KeyRound}
            title={t('account.changePassword.done')}
            body={t('account.changePassword.doneBody')}>
            <Button
              title={t('common.done')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        ) : (
          <Card>
            <FormField
              control={form.control}
              name="currentPassword"
              label={t('account.changePassword.current')}
              {...nextKeyTo(form, 'newPassword')}
              {...passwordInput}
            />
            <NewPasswordField
              control={form.control}
              name="newPassword"
              label={t('account.newPassword')}
              onSubmitEditing={submit.run}
            />
            <Notice text={t('account.changePassword.effect')} />
            <SubmitButton
              title={t('account.changePassword.title')}
              action={submit}
            />
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
};

export default ChangePasswordScreen;
