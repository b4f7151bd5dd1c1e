import {accountErasureSchema} from '@midmar/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../components/shared/Card';
import ConfirmSheet from '../components/shared/ConfirmSheet';
import FormField from '../components/shared/FormField';
import Notice from '../components/shared/Notice';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import SubmitButton from '../components/shared/SubmitButton';
import {passwordInput} from '../components/signIn/credentialInputs';
import {eraseAccount} from '../redux/actions/session';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectUser} from '../redux/selectors';
import {useSchemaForm} from '../utils/useSchemaForm';

const DeleteAccountScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const email = useAppSelector(state => selectUser(state)?.email);
  const [asking, setAsking] = useState(false);
  const {form, submit} = useSchemaForm(
    accountErasureSchema,
    {password: ''},
    erasure => dispatch(eraseAccount(erasure)),
    {wrong_password: 'password'},
  );
  const onAsk = () => void form.handleSubmit(() => setAsking(true))();

  return (
    <Screen title={t('account.erase.title')} subtitle={email}>
      <ScrollBody>
        <Card>
          <Notice tone="warning" text={t('account.erase.warning')} />
          <FormField
            control={form.control}
            name="password"
            label={t('account.password')}
            onSubmitEditing={onAsk}
            {...passwordInput}
          />
          <SubmitButton
            kind="danger"
            title={t('account.erase.title')}
            action={{...submit, run: onAsk}}
          />
        </Card>
      </ScrollBody>
      {asking && (
        <ConfirmSheet
          danger
          title={t('account.erase.confirmTitle')}
          body={t('account.erase.confirmBody', {email})}
          confirmTitle={t('account.erase.confirm')}
          onConfirm={submit.run}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
};

export default DeleteAccountScreen;
