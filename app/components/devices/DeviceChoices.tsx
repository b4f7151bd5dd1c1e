import type {Device} from '@midmar/core';
import {sort} from 'd3-array';
import {useTranslation} from 'react-i18next';
import {useDevices} from '../../redux/hooks';
import SearchField from '../shared/SearchField';
import Txt from '../shared/Txt';
import Unloaded from '../shared/Unloaded';
import DeviceChoice from './DeviceChoice';
import {useDeviceSearch} from './useDeviceSearch';

interface DeviceChoicesProps {
  camelId: string;
  onChoose: (device: Device) => void;
}

/** A sheet draws all its rows at once. */
const MAX_ROWS = 40;

/** The camel's own device, then the free ones, then those on other camels. */
const DeviceChoices = ({camelId, onChoose}: DeviceChoicesProps) => {
  const {t} = useTranslation();
  const {data: devices, loading, failure, refetch} = useDevices();
  const {query, setQuery, isOffered, matches} = useDeviceSearch(devices);

  if (devices.length === 0) {
    return (
      <Unloaded compact loading={loading} failure={failure} onRetry={refetch}>
        <Txt color="muted">{t('devices.empty.body')}</Txt>
      </Unloaded>
    );
  }
  const shown = sort(
    matches,
    device => device.camelId !== camelId,
    device => device.camelId !== null,
  ).slice(0, MAX_ROWS);
  return (
    <>
      {isOffered && (
        <SearchField
          label={t('devices.search')}
          value={query}
          onChange={setQuery}
        />
      )}
      {shown.map(device => (
        <DeviceChoice
          key={device.id}
          device={device}
          fitted={device.camelId === camelId}
          onPress={() => onChoose(device)}
        />
      ))}
      {shown.length === 0 && <Txt color="muted">{t('devices.noMatch')}</Txt>}
      {shown.length < matches.length && (
        <Txt color="muted">{t('devices.swap.more')}</Txt>
      )}
    </>
  );
};

export default DeviceChoices;
