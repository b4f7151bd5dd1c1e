import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';
import {useAppSelector} from './store';

/** Whether the app is in the foreground and this screen has the focus. A sheet outside any screen always has. */
export const useIsWatched = (): boolean => {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );
  const isFocused = useSyncExternalStore(
    subscribe,
    () => navigation?.isFocused() ?? true,
  );
  return useAppSelector(state => state.connection.inForeground) && isFocused;
};
