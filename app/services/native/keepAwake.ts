import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

const holds = new Set<symbol>();

export const keepAwake = () => {
  const hold = Symbol();
  holds.add(hold);
  activateKeepAwake();
  return () => {
    if (holds.delete(hold) && holds.size === 0) {
      deactivateKeepAwake();
    }
  };
};
