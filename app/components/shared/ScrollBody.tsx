import {ScrollView, type ScrollViewProps} from 'react-native';
import {useBodyStyle} from '../../utils/useBodyStyle';

const ScrollBody = ({contentContainerStyle, ...scroll}: ScrollViewProps) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[useBodyStyle(), contentContainerStyle]}
    {...scroll}
  />
);

export default ScrollBody;
