import {Platform, Text, type TextProps} from 'react-native';
import {fonts, palette, typeScale, type ColorName} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';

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
  ...text
}: TxtProps) => (
  <Text
    maxFontSizeMultiplier={2}
    style={[
      typeScale[variant],
      weight && {fontFamily: fonts[weight]},
      {
        color: palette[color],
        textAlign: centered ? 'center' : START,
        writingDirection: useFormat().direction,
      },
      style,
    ]}
    {...text}
  />
);

export default Txt;
