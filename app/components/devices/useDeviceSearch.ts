import {foldForSearch, type Device} from '@midmar/core';
import {useState} from 'react';
import {useCamelNames} from '../../utils/useCamelWords';

const FEW_DEVICES = 6;

/** Finds devices by their name, serial or camel. */
export const useDeviceSearch = (devices: Device[]) => {
  const nameOf = useCamelNames();
  const [query, setQuery] = useState('');
  const wanted = foldForSearch(query);
  const isMatch = ({displayName, serial, camelId}: Device) =>
    [displayName, serial, camelId ? nameOf(camelId) : ''].some(text =>
      foldForSearch(text).includes(wanted),
    );
  return {
    query,
    setQuery,
    isOffered: devices.length > FEW_DEVICES || query !== '',
    matches: wanted ? devices.filter(isMatch) : devices,
  };
};
