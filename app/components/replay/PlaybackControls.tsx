import Slider from '@react-native-community/slider';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {palette, radius, TOUCH_DP, unmirrored} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import Icon from '../shared/Icon';
import Row from '../shared/Row';
import Segmented from '../shared/Segmented';
import Touchable from '../shared/Touchable';
import Txt from '../shared/Txt';
import type {Playback} from './usePlayback';

interface PlaybackControlsProps {
  playback: Playback;
}

/** Isolated, so that the sign follows the digits in Arabic too. */
const RATES = [1, 4, 16].map(value => ({
  value,
  label: `\u2066${value}×\u2069`,
}));

const ICONS = {play: Play, pause: Pause, again: RotateCcw};

/** Time runs from left to right in both languages. */
const PlaybackControls = ({playback}: PlaybackControlsProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {durationS, playing, atEnd} = playback;
  const wholeS = Math.floor(playback.elapsedS);
  const start = atEnd ? 'again' : 'play';
  const action = playing ? 'pause' : start;

  return (
    <View style={unmirrored} {...{dir: 'ltr'}}>
      <Row>
        <Slider
          tapToSeek
          step={1}
          value={wholeS}
          maximumValue={durationS}
          accessibilityLabel={t('live.replay.position')}
          aria-valuemin={0}
          aria-valuemax={durationS}
          aria-valuenow={wholeS}
          aria-valuetext={format.stopwatch(wholeS)}
          minimumTrackTintColor={palette.teal}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.teal}
          onSlidingStart={() => playback.setScrubbing(true)}
          onValueChange={playback.seek}
          onSlidingComplete={toS => {
            playback.seek(toS);
            playback.setScrubbing(false);
          }}
          style={styles.slider}
        />
        <Txt variant="detail" color="muted" maxFontSizeMultiplier={1.3}>
          {format.stopwatch(durationS)}
        </Txt>
      </Row>
      <Row gap="md">
        <Touchable
          aria-label={t(`live.replay.${action}`)}
          onPress={playback.toggle}
          style={styles.toggle}>
          <Icon
            icon={ICONS[action]}
            color="white"
            filled={action !== 'again'}
          />
        </Touchable>
        <View style={styles.rates}>
          <Segmented
            label={t('live.replay.rate')}
            choices={RATES}
            value={playback.rate}
            onChange={playback.setRate}
          />
        </View>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  slider: {flex: 1, height: TOUCH_DP},
  toggle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: palette.blue,
  },
  rates: {flex: 2},
});

export default PlaybackControls;
