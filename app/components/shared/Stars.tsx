import {MAX_RATING} from '@midmar/core';
import {range} from 'd3-array';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from './Icon';
import Touchable from './Touchable';

interface StarsProps {
  rating: number | null;
  size?: number;
  /** Makes each star a radio button. */
  onChange?: (rating: number) => void;
}

const COUNTS = range(1, MAX_RATING + 1);

const Stars = ({rating, size = 18, onChange}: StarsProps) => {
  const {t} = useTranslation();

  const starOf = (count: number) => {
    const lit = count <= (rating ?? 0);
    return (
      <Icon
        key={count}
        icon={Star}
        size={size}
        filled={lit}
        color={lit ? 'gold' : 'outline'}
      />
    );
  };

  return onChange ? (
    <View
      role="radiogroup"
      aria-label={t('edits.fields.rating')}
      style={styles.line}>
      {COUNTS.map(count => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('notes.stars', {count})}
          aria-checked={count === rating}
          onPress={() => onChange(count)}
          style={styles.target}>
          {starOf(count)}
        </Touchable>
      ))}
    </View>
  ) : (
    <View
      accessible
      role="img"
      aria-label={t('notes.stars', {count: rating ?? 0})}
      style={styles.line}>
      {COUNTS.map(starOf)}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: 2},
  target: {alignItems: 'center', justifyContent: 'center'},
});

export default Stars;
