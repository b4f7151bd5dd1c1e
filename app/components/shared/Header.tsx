import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette, space} from '../../assets/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Txt from './Txt';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's icon. Without one, the header has a back arrow. */
  icon?: LucideIcon;
  /** White `IconButton`s or a clock, at the end. */
  actions?: ReactNode;
}

/** Past this many characters a title is set smaller, so that two lines hold it. */
const LONG_TITLE = 26;

const Header = ({title, subtitle, icon, actions}: HeaderProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: top + space.lg}]}>
      {icon ? (
        <View style={styles.icon}>
          <Icon icon={icon} color="white" size={26} />
        </View>
      ) : (
        <IconButton
          icon={ChevronLeft}
          color="white"
          size={28}
          directional
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.words}>
        <Txt
          variant={title.length > LONG_TITLE ? 'heading' : 'title'}
          color="white"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}>
          {title}
        </Txt>
        {Boolean(subtitle) && (
          <Txt
            variant="detail"
            color="white"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Txt>
        )}
      </View>
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingBottom: space.md,
    backgroundColor: palette.teal,
  },
  icon: {paddingHorizontal: space.sm},
  words: {
    flex: 1,
    minHeight: 54,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
});

export default Header;
