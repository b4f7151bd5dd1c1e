import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radio from 'lucide-react-native/icons/radio';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {palette, space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {useAppSelector} from '../../redux/hooks';
import {selectLiveRound} from '../../redux/selectors';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';
import Txt from '../shared/Txt';

/** Keeps the live round one tap away, however the list is filtered or scrolled. */
const LiveRoundBar = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const round = useAppSelector(selectLiveRound);

  if (!round) {
    return null;
  }
  const {id: roundId, raceId, name, distanceM} = round;
  return (
    <Touchable
      onPress={() => navigation.navigate('LiveRace', {raceId, roundId})}
      style={styles.bar}>
      <Icon icon={Radio} color="gold" size={28} />
      <View style={styles.words}>
        <Txt variant="heading" color="white" maxFontSizeMultiplier={1.3}>
          {t('races.liveNow')}
        </Txt>
        <Txt
          variant="detail"
          color="white"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}>
          {format.facts(name, format.metres(distanceM))}
        </Txt>
      </View>
      <Icon icon={ChevronRight} color="white" directional />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: palette.blue,
  },
  words: {flex: 1},
});

export default LiveRoundBar;
