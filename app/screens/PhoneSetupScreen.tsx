import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DEVICE_POLL_MS} from '../components/devices/condition';
import SetupStep from '../components/devices/SetupStep';
import {
  TRACKING_APPS,
  trackingSettingsOf,
  type TrackingApp,
} from '../components/devices/trackingApps';
import TrackingSettings from '../components/devices/TrackingSettings';
import Banner from '../components/shared/Banner';
import Button from '../components/shared/Button';
import Chips from '../components/shared/Chips';
import Notice from '../components/shared/Notice';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import {useServices} from '../context/ServicesContext';
import type {ScreenProps} from '../navigation/routes';
import {useDevices} from '../redux/hooks';
import {useServerNow} from '../utils/useServerNow';

const PhoneSetupScreen = ({navigation, route}: ScreenProps<'PhoneSetup'>) => {
  const {deviceId, secret} = route.params;
  const {t} = useTranslation();
  const {server} = useServices();
  const [app, setApp] = useState<TrackingApp>('traccar');
  const [openedAt] = useState(useServerNow(60_000));
  const device = useDevices({pollMs: DEVICE_POLL_MS}).data.find(
    ({id}) => id === deviceId,
  );
  // An earlier report was made with the secret before this one.
  const heard = Date.parse(device?.lastSeenAt ?? '') > openedAt;

  const onDone = () =>
    device?.camelId
      ? navigation.goBack()
      : navigation.popTo('DeviceDetail', {deviceId});

  return (
    <Screen title={t('devices.phone.title')} subtitle={device?.displayName}>
      {heard ? (
        <Banner tone="good" icon={Check} text={t('devices.phone.heard')} />
      ) : (
        <Banner tone="neutral" icon={Clock} text={t('devices.phone.waiting')} />
      )}
      <ScrollBody>
        <SetupStep
          number={1}
          title={t('devices.phone.choose')}
          body={t('devices.phone.install')}
        />
        <Chips
          wrap
          label={t('devices.phone.app')}
          choices={TRACKING_APPS}
          value={app}
          onChange={setApp}
        />
        <SetupStep
          number={2}
          title={t('devices.phone.enter')}
          body={t('devices.phone.copy')}
        />
        <Notice tone="warning" icon={KeyRound} text={t('devices.phone.once')} />
        <TrackingSettings
          settings={trackingSettingsOf(server.url, secret)[app]}
        />
        <SetupStep
          number={3}
          title={t('devices.phone.start')}
          body={t(`devices.phone.then.${app}`)}
        />
        <Button title={t('common.done')} onPress={onDone} />
      </ScrollBody>
    </Screen>
  );
};

export default PhoneSetupScreen;
