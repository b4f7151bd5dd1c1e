import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import Txt from '../shared/Txt';
import ProgressBar from './ProgressBar';
import type {Runner} from './runners';
import {headlineOf} from './wording';

interface DrivingFiguresProps {
  runner: Runner;
  roundDistanceM: number;
}

/** Of the font size. */
const DIGIT_WIDTH = 0.6;
const LINE_HEIGHT = 1.15;
/** Of the window's height, so that both figures show without scrolling. */
const TALLEST_SHARE = 0.16;

const DrivingFigures = ({runner, roundDistanceM}: DrivingFiguresProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {width, height} = useWindowDimensions();
  const {lane, distanceM} = runner;
  const toGo = {
    figure: format.number(roundDistanceM - Math.round(distanceM)),
    caption: t('live.driving.toGo'),
    color: 'blue',
  } as const;

  const sizeFor = (figure: string) => {
    const fontSize = Math.min(
      (width - 2 * space.lg) / (figure.length * DIGIT_WIDTH),
      height * TALLEST_SHARE,
    );
    return {fontSize, lineHeight: fontSize * LINE_HEIGHT};
  };

  return (
    <View style={styles.figures}>
      {[headlineOf(runner, t, format), toGo].map(({figure, caption, color}) => (
        <View key={caption} accessible role="group">
          <Txt
            weight="bold"
            color={color}
            centered
            maxFontSizeMultiplier={1}
            style={sizeFor(figure)}>
            {figure}
          </Txt>
          <Txt
            variant="title"
            weight="semiBold"
            color="muted"
            centered
            maxFontSizeMultiplier={1}
            style={styles.caption}>
            {caption}
          </Txt>
        </View>
      ))}
      <ProgressBar
        lane={lane}
        share={distanceM / roundDistanceM}
        heightDp={14}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  figures: {flexGrow: 1, justifyContent: 'space-evenly', gap: space.xs},
  caption: {marginTop: -space.sm},
});

export default DrivingFigures;
