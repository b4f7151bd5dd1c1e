import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Dunes} from '../../assets/svgs';
import {palette, radius, shadows, space} from '../../assets/theme';
import Icon from './Icon';
import Txt from './Txt';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

const EmptyState = ({icon, title, body, children}: EmptyStateProps) => (
  <View style={styles.state}>
    <View aria-hidden style={styles.picture}>
      <Dunes width={220} height={120} />
      <View style={styles.badge}>
        <Icon icon={icon} size={32} />
      </View>
    </View>
    <Txt variant="figure" role="heading" centered maxFontSizeMultiplier={1.3}>
      {title}
    </Txt>
    {body !== undefined && (
      <Txt color="muted" centered>
        {body}
      </Txt>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
  },
  badge: {
    position: 'absolute',
    padding: space.lg,
    borderRadius: radius.round,
    backgroundColor: palette.white,
    boxShadow: shadows.card,
  },
});

export default EmptyState;
