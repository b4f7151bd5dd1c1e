import Hourglass from 'lucide-react-native/icons/hourglass';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, space, tones} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {useServerNow} from '../../utils/useServerNow';
import Icon from '../shared/Icon';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import {namesOrCount} from './wording';

interface WaitingNoticeProps {
  names: string[];
  deadlineAt: number;
}

/** It shares the screen with the map, so its text grows only a little. */
const WORDS = {
  variant: 'detail',
  color: tones.warning.text,
  maxFontSizeMultiplier: 1.2,
} as const;

const WaitingNotice = ({names, deadlineAt}: WaitingNoticeProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const leftS = (deadlineAt - useServerNow(500)) / 1000;
  return (
    <Row style={styles.notice}>
      <Icon icon={Hourglass} color={WORDS.color} />
      <View style={styles.words}>
        <Row spread wrap>
          <Txt {...WORDS} weight="bold">
            {t('live.waiting.title')}
          </Txt>
          <Txt {...WORDS} weight="bold">
            {t('live.waiting.left', {time: format.stopwatch(leftS)})}
          </Txt>
        </Row>
        <Txt {...WORDS} aria-live="polite" numberOfLines={2}>
          {t('live.waiting.camels', {camels: namesOrCount(names, t, format)})}
        </Txt>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: tones.warning.ground,
  },
  words: {flex: 1},
});

export default WaitingNotice;
