import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../views';

// The library's view predates Fabric, so it only paints and a plain view does the layout.
const Gradient = ({colors, style, children}: GradientProps) => (
  <View style={[styles.frame, style]}>
    <LinearGradient
      colors={colors}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
    {children}
  </View>
);

const styles = StyleSheet.create({frame: {overflow: 'hidden'}});

export default Gradient;
