import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {palette, radius, space, type ColorName} from '../../assets/theme';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';
import Txt from './Txt';

const KINDS = {
  primary: {text: 'white', ground: 'teal', border: 'teal'},
  outline: {text: 'teal', ground: 'white', border: 'teal'},
  quiet: {text: 'teal', ground: 'transparent', border: 'transparent'},
  danger: {text: 'white', ground: 'red', border: 'red'},
  quietDanger: {text: 'red', ground: 'transparent', border: 'transparent'},
} as const satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  title: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  /** For a screen reader, where the title alone does not say what it acts on. */
  label?: string;
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of its `Row`. */
  grow?: boolean;
}

const Button = ({
  title,
  onPress,
  kind = 'primary',
  icon,
  label = title,
  busy = false,
  disabled = false,
  grow,
}: ButtonProps) => {
  const {text, ground, border} = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        {backgroundColor: palette[ground], borderColor: palette[border]},
        grow && styles.grow,
      ]}>
      {busy ? (
        <Spinner color={text} />
      ) : (
        icon && <Icon icon={icon} color={text} size={20} />
      )}
      <Txt weight="semiBold" color={text} centered style={styles.title}>
        {title}
      </Txt>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  grow: {flexGrow: 1, flexShrink: 1},
  title: {flexShrink: 1},
});

export default Button;
