import {StyleSheet} from 'react-native';
import {palette, radius, shadows} from '../../assets/theme';

const styles = StyleSheet.create({
  card: {
    borderWidth: 2,
    borderColor: palette.white,
    borderRadius: radius.card,
    backgroundColor: palette.white,
    boxShadow: shadows.card,
  },
  chosen: {borderColor: palette.teal},
});

/** A card that can be chosen. Its border is always there, so choosing moves nothing. */
export const choiceCardStyle = (chosen: boolean | undefined) => [
  styles.card,
  chosen && styles.chosen,
];
