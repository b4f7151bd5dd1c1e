import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {palette, radius, space, type ColorName} from '../../assets/theme';
import {OFF_THREAD} from '../../utils/motion';
import BareInput, {type BareInputProps} from './BareInput';
import IconButton from './IconButton';
import Txt from './Txt';

export interface TextFieldProps extends Omit<
  BareInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  error?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  onBlur?: () => void;
}

const HEIGHT_DP = 54;

const useGlideTo = (toValue: number) => {
  const [value] = useState(() => new Animated.Value(toValue));
  useEffect(
    () =>
      Animated.timing(value, {...OFF_THREAD, toValue, duration: 140}).start(),
    [value, toValue],
  );
  return value;
};

/** An outlined input whose label floats up to its border. */
const TextField = ({
  label,
  error,
  hint,
  onBlur,
  secureTextEntry,
  ...input
}: TextFieldProps) => {
  const {t} = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const floating = focused || Boolean(input.value);
  const translateY = useGlideTo(floating ? -HEIGHT_DP / 2 - 1 : 0);
  const accent: ColorName | undefined = error
    ? 'red'
    : focused
      ? 'teal'
      : undefined;
  const note = error ?? hint;

  return (
    <View style={styles.field}>
      <View style={[styles.frame, {borderColor: palette[accent ?? 'outline']}]}>
        <BareInput
          aria-label={label}
          secureTextEntry={secureTextEntry && !revealed}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, input.multiline && styles.paragraph]}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            color="muted"
            size={20}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        <Animated.View
          aria-hidden
          style={[styles.labelLine, {transform: [{translateY}]}]}>
          <Txt
            variant={floating ? 'caption' : 'body'}
            color={accent ?? 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.label}>
            {label}
          </Txt>
        </Animated.View>
      </View>
      {note !== undefined && (
        <Txt
          variant="detail"
          color={error ? 'red' : 'muted'}
          role={error ? 'alert' : undefined}
          style={styles.note}>
          {note}
        </Txt>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: space.xs, paddingTop: space.sm},
  frame: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radius.control,
    backgroundColor: palette.white,
  },
  input: {
    minHeight: HEIGHT_DP,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
  },
  paragraph: {minHeight: 132, paddingVertical: space.lg, verticalAlign: 'top'},
  labelLine: {
    position: 'absolute',
    start: space.md,
    end: space.md,
    height: HEIGHT_DP,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: {paddingHorizontal: space.xs, backgroundColor: palette.white},
  note: {paddingHorizontal: space.xs},
});

export default TextField;
