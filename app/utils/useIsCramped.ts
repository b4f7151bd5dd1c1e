import {useWindowDimensions} from 'react-native';

const ROOMY_DP = 340;

/** Whether the window is narrow for the size of its text. */
export const useIsCramped = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < ROOMY_DP;
};
