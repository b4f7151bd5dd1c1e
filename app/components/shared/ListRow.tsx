import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, TOUCH_DP} from '../../assets/theme';
import Icon from './Icon';
import Touchable from './Touchable';
import Txt from './Txt';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** The icon points the other way in Arabic. */
  directional?: boolean;
  danger?: boolean;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** At the end of the row. */
  children?: ReactNode;
}

/** A line within a card. */
const ListRow = ({
  title,
  detail,
  icon,
  directional,
  danger,
  onPress,
  children,
}: ListRowProps) => {
  const content = (
    <>
      {icon && (
        <Icon
          icon={icon}
          color={danger ? 'red' : 'teal'}
          directional={directional}
        />
      )}
      <View style={styles.words}>
        <Txt weight="semiBold" color={danger ? 'red' : 'ink'}>
          {title}
        </Txt>
        {detail !== undefined && (
          <Txt variant="detail" color="muted">
            {detail}
          </Txt>
        )}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} color="muted" size={20} directional />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: {flex: 1},
});

export default ListRow;
