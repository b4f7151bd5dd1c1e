import {memo} from 'react';
import {Platform, StyleSheet, Text, type TextProps} from 'react-native';
import {fonts, palette, typeScale, type ColorName} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {stylesFrom} from '../../utils/stylesFrom';

interface TxtProps extends TextProps {
  variant?: keyof typeof typeScale;
  weight?: keyof typeof fonts;
  color?: ColorName;
  centered?: boolean;
}

/** On a phone, `left` is the side that the layout starts from. */
const START = Platform.select({native: 'left' as const});

const Txt = ({
  variant = 'body',
  weight,
  color = 'ink',
  centered,
  style,
  maxFontSizeMultiplier: maxScale,
  ...text
}: TxtProps) => (
  <Text
    // A phone takes the cap from the prop, and a browser from the attribute.
    maxFontSizeMultiplier={maxScale ?? 2}
    {...(maxScale && {dataSet: {maxScale}})}
    style={[
      variants[variant],
      weight && weights[weight],
      colors[color],
      centered ? styles.centered : styles.fromStart,
      styles[useFormat().direction],
      style,
    ]}
    {...text}
  />
);

const variants = stylesFrom(typeScale, scale => ({...scale}));
const weights = stylesFrom(fonts, fontFamily => ({fontFamily}));
const colors = stylesFrom(palette, color => ({color}));

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  fromStart: {textAlign: START},
  ltr: {writingDirection: 'ltr'},
  rtl: {writingDirection: 'rtl'},
});

export default memo(Txt);
