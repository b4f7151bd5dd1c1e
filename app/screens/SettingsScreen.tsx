import {useTranslation} from 'react-i18next';
import AccountSection from '../components/settings/AccountSection';
import DisplayCard from '../components/settings/DisplayCard';
import NotificationsSection from '../components/settings/NotificationsSection';
import FailureSheet from '../components/shared/FailureSheet';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import Txt from '../components/shared/Txt';
import {useServices} from '../context/ServicesContext';
import {TAB_ICONS} from '../navigation/tabIcons';
import {updatePreferences} from '../redux/actions/account';
import {chooseLanguage} from '../redux/actions/session';
import {useAppSelector} from '../redux/hooks';
import {selectUser} from '../redux/selectors';
import {useEdits} from '../utils/useEdits';

const SettingsScreen = () => {
  const {t} = useTranslation();
  const {appVersion} = useServices();
  const user = useAppSelector(selectUser);
  const {save, failure, dismiss} = useEdits();

  return (
    user && (
      <Screen
        icon={TAB_ICONS.Settings}
        title={t('common.tabs.Settings')}
        subtitle={user.email}>
        <ScrollBody>
          <DisplayCard
            user={user}
            onLanguage={language => save(chooseLanguage(language))}
            onSpeedUnit={speedUnit => save(updatePreferences({speedUnit}))}
          />
          <NotificationsSection
            user={user}
            onChange={changes => save(updatePreferences(changes))}
          />
          <AccountSection user={user} />
          <Txt variant="detail" color="muted" centered>
            {t('settings.version', {version: appVersion})}
          </Txt>
        </ScrollBody>
        <FailureSheet failure={failure} onClose={dismiss} />
      </Screen>
    )
  );
};

export default SettingsScreen;
