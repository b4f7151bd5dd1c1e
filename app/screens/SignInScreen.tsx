import {credentialsSchema} from '@midmar/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette, space} from '../assets/theme';
import Button from '../components/shared/Button';
import Card from '../components/shared/Card';
import Dome from '../components/shared/Dome';
import FormField from '../components/shared/FormField';
import Notice from '../components/shared/Notice';
import Row from '../components/shared/Row';
import ScrollBody from '../components/shared/ScrollBody';
import SubmitButton from '../components/shared/SubmitButton';
import SyncBanners from '../components/shared/SyncBanners';
import Touchable from '../components/shared/Touchable';
import Txt from '../components/shared/Txt';
import Brand from '../components/signIn/Brand';
import {emailInput, passwordInput} from '../components/signIn/credentialInputs';
import {useFormat} from '../context/FormatContext';
import type {ScreenProps} from '../navigation/routes';
import {chooseLanguage, signIn} from '../redux/actions/session';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {nextKeyTo, useSchemaForm} from '../utils/useSchemaForm';

const SignInScreen = ({navigation}: ScreenProps<'SignIn'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {top} = useSafeAreaInsets();
  const {language} = useFormat();
  const [languageOnArrival] = useState(language);
  const otherLanguage = language === 'ar' ? 'en' : 'ar';

  const expiredEmail = useAppSelector(state => state.session.expiredEmail);
  const {form, submit} = useSchemaForm(
    credentialsSchema,
    {email: expiredEmail ?? '', password: ''},
    async credentials => {
      await dispatch(signIn(credentials));
      // A language picked just now outranks the one that the account had.
      if (language !== languageOnArrival) {
        await dispatch(chooseLanguage(language));
      }
    },
  );

  const onOpen = (screen: 'Register' | 'ResetPassword') =>
    navigation.navigate(screen, {email: form.getValues('email')});

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.statusBar, {height: top}]} />
      <SyncBanners />
      <ScrollBody>
        <Dome style={styles.dome} />
        <Touchable
          onPress={() => void dispatch(chooseLanguage(otherLanguage))}
          style={styles.language}>
          <Txt weight="semiBold" color="white">
            {t(`account.languageNames.${otherLanguage}`)}
          </Txt>
        </Touchable>
        <Brand />
        <Card>
          {expiredEmail && (
            <Notice tone="warning" text={t('failures.unauthorized')} />
          )}
          <FormField
            control={form.control}
            name="email"
            label={t('account.email')}
            {...nextKeyTo(form, 'password')}
            {...emailInput}
          />
          <FormField
            control={form.control}
            name="password"
            label={t('account.password')}
            enterKeyHint="go"
            onSubmitEditing={submit.run}
            {...passwordInput}
          />
          <SubmitButton title={t('account.signIn.action')} action={submit} />
          {submit.failure?.code === 'too_many_requests' && (
            <Notice text={t('account.signIn.orReset')} />
          )}
          <Button
            kind="quiet"
            title={t('account.signIn.forgot')}
            onPress={() => onOpen('ResetPassword')}
          />
        </Card>
        <Row wrap gap="xs" style={styles.newcomer}>
          <Txt>{t('account.signIn.newHere')}</Txt>
          <Button
            kind="quiet"
            title={t('account.signIn.register')}
            onPress={() => onOpen('Register')}
          />
        </Row>
      </ScrollBody>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  statusBar: {backgroundColor: palette.teal},
  dome: {height: 390},
  language: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  newcomer: {justifyContent: 'center'},
});

export default SignInScreen;
