import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../../context/ServicesContext';

/** Keeps the display on while it is wanted and this screen is in view. */
export const useKeepAwake = (isWanted: boolean): void => {
  const {keepAwake} = useServices();
  const isHeld = useIsFocused() && isWanted;
  useEffect(() => (isHeld ? keepAwake() : undefined), [isHeld, keepAwake]);
};
