import {newSupportMessageSchema} from '@midmar/core';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MailCheck from 'lucide-react-native/icons/mail-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/shared/Button';
import Card from '../components/shared/Card';
import DiscardGuard from '../components/shared/DiscardGuard';
import EmptyState from '../components/shared/EmptyState';
import FailureNotice from '../components/shared/FailureNotice';
import FormField from '../components/shared/FormField';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import SubmitButton from '../components/shared/SubmitButton';
import type {ScreenProps} from '../navigation/routes';
import {sendSupportMessage} from '../redux/actions/account';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {
  selectIsUnsent,
  selectRefusedEdits,
  selectUser,
} from '../redux/selectors';
import {useSchemaForm} from '../utils/useSchemaForm';

const SupportScreen = ({navigation}: ScreenProps<'Support'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [messageId, setMessageId] = useState('');
  const email = useAppSelector(state => selectUser(state)?.email);
  const progress = useAppSelector(state =>
    selectIsUnsent(state, messageId) ? 'waiting' : 'sent',
  );
  const refusal = useAppSelector(
    state =>
      selectRefusedEdits(state).find(edit => edit.id === messageId)?.failure,
  );
  const {form, submit} = useSchemaForm(
    newSupportMessageSchema,
    {text: ''},
    async ({text}) => setMessageId(await dispatch(sendSupportMessage(text))),
  );

  return (
    <Screen
      title={t('account.support.title')}
      subtitle={t('account.support.subtitle', {email})}>
      <ScrollBody>
        {messageId && !refusal ? (
          <EmptyState
            icon={progress === 'sent' ? MailCheck : CloudUpload}
            title={t(`account.support.${progress}`)}
            body={t(`account.support.${progress}Body`)}>
            <Button
              title={t('common.done')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        ) : (
          <Card>
            <FormField
              control={form.control}
              name="text"
              label={t('account.support.message')}
              hint={t('account.support.hint')}
              multiline
            />
            <FailureNotice failure={refusal} />
            <SubmitButton title={t('account.support.send')} action={submit} />
          </Card>
        )}
      </ScrollBody>
      <DiscardGuard active={form.formState.isDirty && !messageId} />
    </Screen>
  );
};

export default SupportScreen;
