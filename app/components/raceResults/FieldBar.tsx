import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {palette, radius, space} from '../../assets/theme';
import {useIsCramped} from '../../utils/useIsCramped';
import Icon from '../shared/Icon';
import IconButton from '../shared/IconButton';
import Row from '../shared/Row';
import Touchable from '../shared/Touchable';
import Txt from '../shared/Txt';

interface FieldBarProps {
  index: number;
  fieldSize: number;
  onMove: (index: number) => void;
  orderShown: boolean;
  onToggleOrder: () => void;
}

/** Steps through the field in its order of finish, and opens that order as a list. */
const FieldBar = ({
  index,
  fieldSize,
  onMove,
  orderShown,
  onToggleOrder,
}: FieldBarProps) => {
  const {t} = useTranslation();
  const cramped = useIsCramped();
  const color = orderShown ? 'white' : 'tealInk';
  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        directional
        label={t('results.previous')}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <Touchable
        aria-expanded={orderShown}
        onPress={onToggleOrder}
        style={[styles.order, orderShown && styles.shown]}>
        {!cramped && <Icon icon={ListOrdered} color={color} size={18} />}
        <Txt
          variant="detail"
          weight="semiBold"
          color={color}
          maxFontSizeMultiplier={1.1}>
          {t('results.order')}
        </Txt>
        <Txt variant="detail" color={color} maxFontSizeMultiplier={1.1}>
          {t('results.position', {position: index + 1, field: fieldSize})}
        </Txt>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        directional
        label={t('results.next')}
        disabled={index === fieldSize - 1}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: palette.tealTint,
  },
  order: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    borderRadius: radius.control,
  },
  shown: {backgroundColor: palette.teal},
});

export default FieldBar;
