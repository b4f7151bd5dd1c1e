import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import StableMap from '../components/map/StableMap';
import {useOwnPosition} from '../components/map/useOwnPosition';
import {nearestOf, whereaboutsOf} from '../components/map/whereabouts';
import Button from '../components/shared/Button';
import EmptyState from '../components/shared/EmptyState';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import Unloaded from '../components/shared/Unloaded';
import {useFormat} from '../context/FormatContext';
import {TAB_ICONS} from '../navigation/tabIcons';
import {useAppSelector, useDevices} from '../redux/hooks';
import {selectCamels} from '../redux/selectors';

const POLL_MS = 3000;

const MapScreen = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const camels = useAppSelector(selectCamels);
  const {
    data: devices,
    loading,
    failure,
    refetch,
  } = useDevices({pollMs: POLL_MS});
  const own = useOwnPosition(devices.some(device => device.camelId !== null));
  const whereabouts = useMemo(
    () => whereaboutsOf(camels, devices, own.position),
    [camels, devices, own.position],
  );
  const nearest = nearestOf(whereabouts);

  const subtitleOf = () => {
    const {status} = own.permission;
    if (nearest?.distanceM != null) {
      const distance = format.roughDistance(nearest.distanceM);
      return t('map.nearest', {name: nearest.camel.name, distance});
    }
    return whereabouts.length > 0 && status && status !== 'granted'
      ? t('map.access.off')
      : undefined;
  };

  return (
    <Screen
      icon={TAB_ICONS.Map}
      title={t('common.tabs.Map')}
      subtitle={subtitleOf()}>
      {whereabouts.length > 0 ? (
        <StableMap whereabouts={whereabouts} own={own} />
      ) : (
        <ScrollBody>
          <Unloaded loading={loading} failure={failure} onRetry={refetch}>
            <EmptyState
              icon={TAB_ICONS.Map}
              title={t('map.empty.title')}
              body={t('map.empty.body')}>
              <Button
                title={t('map.empty.action')}
                onPress={() => navigation.navigate('Tabs', {screen: 'Devices'})}
              />
            </EmptyState>
          </Unloaded>
        </ScrollBody>
      )}
    </Screen>
  );
};

export default MapScreen;
