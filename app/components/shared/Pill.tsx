import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {radius, space, tones, type Tone} from '../../assets/theme';
import {stylesFrom} from '../../utils/stylesFrom';
import Icon from './Icon';
import Row from './Row';
import Txt from './Txt';

interface PillProps {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A short status. Put it in a `Row`, or it takes the full width. */
const Pill = ({text, tone = 'neutral', icon}: PillProps) => (
  <Row gap="xs" style={[styles.pill, grounds[tone]]}>
    {icon && <Icon icon={icon} color={tones[tone].text} size={14} />}
    <Txt
      variant="caption"
      weight="semiBold"
      color={tones[tone].text}
      style={styles.text}>
      {text}
    </Txt>
  </Row>
);

const grounds = stylesFrom(tones, ({ground}) => ({backgroundColor: ground}));

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.sm + 2,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
  text: {flexShrink: 1},
});

export default memo(Pill);
