import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {useIsCramped} from '../../utils/useIsCramped';
import Txt from '../shared/Txt';

interface HeaderClockProps {
  elapsedS: number;
}

const HeaderClock = ({elapsedS}: HeaderClockProps) => (
  <Txt
    role="timer"
    variant={useIsCramped() ? 'figure' : 'display'}
    color="white"
    maxFontSizeMultiplier={1}
    style={styles.clock}>
    {useFormat().stopwatch(elapsedS)}
  </Txt>
);

const styles = StyleSheet.create({
  clock: {paddingHorizontal: space.sm},
});

export default memo(HeaderClock);
