import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {space} from '../../assets/theme';
import {useBodyStyle} from '../../utils/useBodyStyle';

const ScrollBody = ({contentContainerStyle, ...scroll}: ScrollViewProps) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[
      useBodyStyle(),
      styles.spaced,
      contentContainerStyle,
    ]}
    {...scroll}
  />
);

const styles = StyleSheet.create({
  spaced: {gap: space.md},
});

export default ScrollBody;
