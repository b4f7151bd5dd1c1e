import {StyleSheet, View} from 'react-native';
import {Logo} from '../assets/svgs';
import {palette} from '../assets/theme';

/** Continues the phone's launch screen while the stored records open. */
const LaunchScreen = () => (
  <View style={styles.screen}>
    <Logo width={112} height={66} />
  </View>
);

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.teal,
  },
});

export default LaunchScreen;
