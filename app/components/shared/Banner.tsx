import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {space, tones, type Tone} from '../../assets/theme';
import Icon from './Icon';
import Row from './Row';
import Txt from './Txt';

interface BannerProps {
  text: string;
  tone: Tone;
  icon: LucideIcon;
}

/** A strip across the screen, under the header. */
const Banner = ({text, tone, icon}: BannerProps) => (
  <Row
    role="status"
    aria-live="polite"
    style={[styles.banner, {backgroundColor: tones[tone].ground}]}>
    <Icon icon={icon} color={tones[tone].text} size={18} />
    <Txt
      variant="detail"
      weight="semiBold"
      color={tones[tone].text}
      maxFontSizeMultiplier={1.3}
      style={styles.text}>
      {text}
    </Txt>
  </Row>
);

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: {flexShrink: 1},
});

export default Banner;
