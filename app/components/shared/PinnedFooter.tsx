import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette, space} from '../../assets/theme';

interface PinnedFooterProps {
  children: ReactNode;
}

/** Controls that stay at the foot of a screen, clear of the home bar. */
const PinnedFooter = ({children}: PinnedFooterProps) => {
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.footer, {paddingBottom: bottom + space.md}]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.white,
  },
});

export default PinnedFooter;
