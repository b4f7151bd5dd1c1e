import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Dunes} from '../../assets/svgs';
import {palette, radius, shadows, space} from '../../assets/theme';
import {useIsCramped} from '../../utils/useIsCramped';
import Icon from './Icon';
import Txt from './Txt';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

const EmptyState = ({icon, title, body, children}: EmptyStateProps) => {
  const cramped = useIsCramped();

  return (
    <View style={[styles.state, !cramped && styles.roomy]}>
      <View aria-hidden style={styles.picture}>
        <Dunes width={220} height={120} />
        <View style={styles.badge}>
          <Icon icon={icon} size={32} />
        </View>
      </View>
      <Txt
        variant={cramped ? 'title' : 'figure'}
        role="heading"
        centered
        maxFontSizeMultiplier={1.3}>
        {title}
      </Txt>
      {body !== undefined && (
        <Txt color="muted" centered>
          {body}
        </Txt>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  roomy: {padding: space.xl},
  actions: {gap: space.md, marginTop: space.md},
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.md,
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
