import X from 'lucide-react-native/icons/x';
import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Modalize} from 'react-native-modalize';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette, radius, shadows, space} from '../../assets/theme';
import IconButton from './IconButton';
import Row from './Row';
import Txt from './Txt';

export interface SheetProps {
  title: string;
  /** The user dismissed it. */
  onClose: () => void;
  children: ReactNode;
  /** Leaves what is behind it in full view and in reach, as a card over a map does. */
  seeThrough?: boolean;
  onHeight?: (heightDp: number) => void;
}

const SLIDE = {timing: {duration: 200}};

const SheetPanel = ({
  title,
  onClose,
  children,
  seeThrough = false,
  onHeight,
}: SheetProps) => {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const sheet = useRef<Modalize>(null);

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.open();
  }, []);

  return (
    <Modalize
      ref={sheet}
      adjustToContentHeight
      avoidKeyboardLikeIOS
      disableScrollIfPossible={false}
      handlePosition="inside"
      withOverlay={!seeThrough}
      modalTopOffset={top + space.xxl}
      openAnimationConfig={SLIDE}
      closeAnimationConfig={SLIDE}
      scrollViewProps={{keyboardShouldPersistTaps: 'handled'}}
      modalStyle={styles.sheet}
      handleStyle={styles.handle}
      overlayStyle={styles.scrim}
      onClosed={onClose}>
      <View
        role="dialog"
        aria-modal={!seeThrough}
        aria-label={title}
        onLayout={({nativeEvent: {layout}}) => onHeight?.(layout.height)}
        style={[styles.content, {paddingBottom: bottom + space.lg}]}>
        <Row style={styles.top}>
          <Txt
            variant="title"
            role="heading"
            maxFontSizeMultiplier={1.3}
            style={styles.title}>
            {title}
          </Txt>
          <IconButton
            icon={X}
            color="muted"
            label={t('common.close')}
            onPress={() => sheet.current?.close()}
          />
        </Row>
        {children}
      </View>
    </Modalize>
  );
};

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadows.raised,
  },
  handle: {backgroundColor: palette.divider},
  scrim: {backgroundColor: palette.scrim},
  content: {gap: space.md, padding: space.lg},
  top: {alignItems: 'flex-start', marginEnd: -space.sm},
  title: {flex: 1, alignSelf: 'center'},
});

export default SheetPanel;
