import {useEffect, useState} from 'react';
import {Animated, Easing, StyleSheet, type ViewStyle} from 'react-native';
import {OFF_THREAD} from '../../utils/motion';

interface HaloProps {
  /** The shape that it spreads from. */
  style: ViewStyle;
}

const PULSE = {
  ...OFF_THREAD,
  toValue: 1,
  duration: 1800,
  easing: Easing.out(Easing.ease),
};

const Halo = ({style}: HaloProps) => {
  const [progress] = useState(() => new Animated.Value(0));
  const from = (...outputRange: number[]) =>
    progress.interpolate({inputRange: [0, 1], outputRange});

  useEffect(() => {
    const pulse = Animated.loop(Animated.timing(progress, PULSE));
    pulse.start();
    return () => pulse.stop();
  }, [progress]);

  return (
    <Animated.View
      style={[
        style,
        styles.halo,
        {opacity: from(0.35, 0), transform: [{scale: from(1, 1.24)}]},
      ]}
    />
  );
};

const styles = StyleSheet.create({
  halo: {position: 'absolute', pointerEvents: 'none'},
});

export default Halo;
