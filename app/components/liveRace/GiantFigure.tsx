import {StyleSheet, View} from 'react-native';
import Svg, {Text} from 'react-native-svg';
import {fonts, palette} from '../../assets/theme';
import Txt from '../shared/Txt';
import type {Headline} from './wording';

const FONT_SIZE = 100;
const DIGIT_WIDTH = 60;
const BASELINE = 80;
const HEIGHT = 96;
/** So that a speed keeps its size from 9.9 to 10.0. */
const LEAST_DIGITS = 4;

/** Drawn, so that it fills the room it is given whatever the phone's size and text setting. */
const GiantFigure = ({figure, caption, color}: Headline) => {
  const width = Math.max(figure.length, LEAST_DIGITS) * DIGIT_WIDTH;
  return (
    <View
      accessible
      role="img"
      aria-label={`${figure} ${caption}`}
      style={styles.figure}>
      <View style={styles.room}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${-width / 2} ${-BASELINE} ${width} ${HEIGHT}`}
          style={StyleSheet.absoluteFill}>
          <Text
            textAnchor="middle"
            fontFamily={fonts.bold}
            fontSize={FONT_SIZE}
            fill={palette[color]}>
            {figure}
          </Text>
        </Svg>
      </View>
      <Txt variant="heading" color="muted" centered maxFontSizeMultiplier={1.3}>
        {caption}
      </Txt>
    </View>
  );
};

const styles = StyleSheet.create({
  figure: {flexGrow: 1, justifyContent: 'center'},
  room: {flexGrow: 1, minHeight: 72, maxHeight: 136},
});

export default GiantFigure;
