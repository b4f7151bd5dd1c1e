import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {initialOf} from '../../utils/useCamelWords';
import LaneBadge from '../shared/LaneBadge';
import Touchable from '../shared/Touchable';
import Txt from '../shared/Txt';
import FixAge from './FixAge';
import type {Whereabouts} from './whereabouts';

interface WhereaboutsRowProps {
  whereabouts: Whereabouts;
  onPress: () => void;
}

const WhereaboutsRow = ({
  whereabouts: {camel, lane, fix, distanceM},
  onPress,
}: WhereaboutsRowProps) => {
  const format = useFormat();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <LaneBadge lane={lane} label={initialOf(camel.name)} />
      <View style={styles.words}>
        <Txt variant="heading">{camel.name}</Txt>
        <FixAge fix={fix} />
      </View>
      {distanceM !== null && (
        <Txt weight="semiBold">{format.roughDistance(distanceM)}</Txt>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
});

export default WhereaboutsRow;
