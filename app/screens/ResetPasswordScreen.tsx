import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import ResetCodeForm from '../components/signIn/ResetCodeForm';
import ResetRequestForm from '../components/signIn/ResetRequestForm';
import type {ScreenProps} from '../navigation/routes';

const ResetPasswordScreen = ({route}: ScreenProps<'ResetPassword'>) => {
  const {t} = useTranslation();
  const [{email, codeSent}, setStep] = useState({
    email: route.params.email,
    codeSent: false,
  });

  return (
    <Screen title={t('account.reset.title')}>
      <ScrollBody>
        {codeSent ? (
          <ResetCodeForm
            email={email}
            onAskAgain={() => setStep({email, codeSent: false})}
          />
        ) : (
          <ResetRequestForm
            email={email}
            onSent={sentTo => setStep({email: sentTo, codeSent: true})}
          />
        )}
      </ScrollBody>
    </Screen>
  );
};

export default ResetPasswordScreen;
