import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {fonts, palette, TOUCH_DP, typeScale} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** For an e-mail, password or serial, which runs left to right in Arabic too. */
  leftToRight?: boolean;
}

/** A text input in the app's type and direction, with no frame. */
const BareInput = ({leftToRight, style, ...input}: BareInputProps) => {
  const {direction} = useFormat();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.muted}
      cursorColor={palette.teal}
      style={[
        styles.input,
        {
          textAlign: direction === 'rtl' ? 'right' : 'left',
          writingDirection: leftToRight ? 'ltr' : direction,
        },
        style,
      ]}
      {...input}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_DP,
    color: palette.ink,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    // The frame around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export default BareInput;
