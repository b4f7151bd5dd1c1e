import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {DEVICE_POLL_MS} from '../components/devices/condition';
import DeviceCard from '../components/devices/DeviceCard';
import {useDeviceSearch} from '../components/devices/useDeviceSearch';
import Button from '../components/shared/Button';
import EmptyState from '../components/shared/EmptyState';
import IconButton from '../components/shared/IconButton';
import ListBody from '../components/shared/ListBody';
import Notice from '../components/shared/Notice';
import Screen from '../components/shared/Screen';
import SearchField from '../components/shared/SearchField';
import Unloaded from '../components/shared/Unloaded';
import {useFormat} from '../context/FormatContext';
import {TAB_ICONS} from '../navigation/tabIcons';
import {useAppSelector, useDevices} from '../redux/hooks';
import {selectIsOffline} from '../redux/selectors';

const DevicesScreen = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const offline = useAppSelector(selectIsOffline);
  const {data: devices, ...read} = useDevices({pollMs: DEVICE_POLL_MS});
  const {query, setQuery, isOffered, matches} = useDeviceSearch(devices);
  const online = devices.filter(device => device.online).length;
  const onAdd = () => navigation.navigate('AddDevice', {});

  const empty = (
    <Unloaded
      loading={read.loading}
      failure={read.failure}
      onRetry={read.refetch}>
      <EmptyState
        icon={TAB_ICONS.Devices}
        title={t('devices.empty.title')}
        body={t('devices.empty.body')}>
        <Button icon={Plus} title={t('common.add')} onPress={onAdd} />
      </EmptyState>
    </Unloaded>
  );

  return (
    <Screen
      icon={TAB_ICONS.Devices}
      title={t('common.tabs.Devices')}
      subtitle={
        devices.length > 0
          ? format.facts(
              t('devices.count', {count: devices.length}),
              !offline && t('devices.onlineCount', {online}),
            )
          : undefined
      }
      actions={
        <IconButton
          icon={Plus}
          color="white"
          size={28}
          label={t('devices.add.title')}
          onPress={onAdd}
        />
      }>
      <ListBody
        data={matches}
        keyExtractor={device => device.id}
        renderItem={({item}) => <DeviceCard device={item} />}
        refreshing={read.refreshing}
        onRefresh={read.refetch}
        ListHeaderComponent={
          isOffered ? (
            <SearchField
              label={t('devices.search')}
              value={query}
              onChange={setQuery}
            />
          ) : null
        }
        ListEmptyComponent={
          devices.length > 0 ? <Notice text={t('devices.noMatch')} /> : empty
        }
      />
    </Screen>
  );
};

export default DevicesScreen;
