import {View, type ViewStyle} from 'react-native';
import type {GradientProps} from '../../../app/services/views';

const Gradient = ({colors, style, children}: GradientProps) => {
  // react-native-web passes CSS through.
  const fill = {backgroundImage: `linear-gradient(${colors.join()})`};

  return <View style={[style, fill as ViewStyle]}>{children}</View>;
};

export default Gradient;
