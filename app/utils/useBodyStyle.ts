import {TabBarLayoutContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../assets/theme';

/** The spacing of a screen's scrolling content, clear of the home bar where no tab bar covers it. */
export const useBodyStyle = (): ViewStyle => {
  const aboveTabs = useContext(TabBarLayoutContext) !== undefined;
  const {bottom} = useSafeAreaInsets();
  return {
    flexGrow: 1,
    padding: space.lg,
    paddingBottom: space.lg + (aboveTabs ? 0 : bottom),
  };
};
