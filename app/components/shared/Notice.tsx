import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import {StyleSheet} from 'react-native';
import {radius, space, tones, type Tone} from '../../assets/theme';
import Icon from './Icon';
import Row from './Row';
import Txt from './Txt';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
}

const Notice = ({text, tone = 'neutral', icon}: NoticeProps) => {
  const urgent = tone === 'danger' || tone === 'warning';
  return (
    <Row
      role={urgent ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, {backgroundColor: tones[tone].ground}]}>
      <Icon
        icon={icon ?? (urgent ? CircleAlert : Info)}
        color={tones[tone].text}
        size={20}
      />
      <Txt variant="detail" color={tones[tone].text} style={styles.text}>
        {text}
      </Txt>
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: {padding: space.md, borderRadius: radius.control},
  text: {flex: 1, minWidth: 0},
});

export default Notice;
