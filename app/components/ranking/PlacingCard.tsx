import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {useCamelClass} from '../../utils/useCamelWords';
import PaceFigures from '../camelDetail/PaceFigures';
import CamelThumbnail from '../shared/CamelThumbnail';
import {choiceCardStyle} from '../shared/choiceCardStyle';
import Icon from '../shared/Icon';
import Row from '../shared/Row';
import Touchable from '../shared/Touchable';
import Txt from '../shared/Txt';
import type {Placing} from './placings';

interface PlacingCardProps {
  placing: Placing;
  chosen: boolean;
  disabled: boolean;
  onPress: () => void;
}

const PlacingCard = ({
  placing,
  chosen,
  disabled,
  onPress,
}: PlacingCardProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {camel, place, best, gapS} = placing;
  const camelClass = useCamelClass(camel);
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[choiceCardStyle(chosen), styles.card]}>
      <Row>
        <View style={styles.place}>
          <Txt variant="heading">{place}</Txt>
          <Icon
            icon={chosen ? CircleCheck : Circle}
            color={chosen ? 'teal' : 'outline'}
          />
        </View>
        <CamelThumbnail camel={camel} />
        <View style={styles.words}>
          <Row spread wrap>
            <Txt weight="bold">{camel.name}</Txt>
            <Txt variant="title" maxFontSizeMultiplier={1.2}>
              {format.raceTime(best.timeS)}
            </Txt>
          </Row>
          <Row spread wrap>
            <Txt variant="detail" color="muted">
              {camelClass}
            </Txt>
            <Txt
              variant="caption"
              weight="semiBold"
              color={gapS > 0 ? 'muted' : 'teal'}>
              {gapS > 0
                ? t('results.behind', {time: format.seconds(gapS)})
                : t('form.ranking.fastest')}
            </Txt>
          </Row>
        </View>
      </Row>
      <PaceFigures {...placing} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    paddingBottom: space.sm,
  },
  place: {alignItems: 'center'},
  words: {flex: 1},
});

export default PlacingCard;
