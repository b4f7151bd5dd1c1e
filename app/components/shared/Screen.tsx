import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {palette} from '../../assets/theme';
import Header, {type HeaderProps} from './Header';
import SyncBanners from './SyncBanners';

interface ScreenFrameProps extends HeaderProps {
  children: ReactNode;
  /** In place of the usual offline and refusal banners. */
  banner?: ReactNode;
}

/** The header and banners over a screen's body, which keeps clear of the keyboard. */
const Screen = ({
  children,
  banner = <SyncBanners />,
  ...header
}: ScreenFrameProps) => (
  <KeyboardAvoidingView behavior="padding" style={styles.screen}>
    <Header {...header} />
    {banner}
    {children}
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: palette.ground},
});

export default Screen;
