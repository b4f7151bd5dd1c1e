import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {palette, space} from '../assets/theme';
import Icon from '../components/shared/Icon';
import Touchable from '../components/shared/Touchable';
import Txt from '../components/shared/Txt';
import type {TabRoutes} from './routes';
import {TAB_ICONS} from './tabIcons';

/** Takes its height from its labels, where the stock bar's fixed height clips Arabic and large text. */
const TabBar = ({state, navigation, insets}: BottomTabBarProps) => {
  const {t} = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {(state.routeNames as (keyof TabRoutes)[]).map((name, index) => {
        const selected = index === state.index;
        const color = selected ? 'teal' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View style={styles.icon}>
              <Icon icon={TAB_ICONS[name]} color={color} size={24} />
            </View>
            <Txt
              variant="caption"
              weight={selected ? 'bold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              {t(`common.tabs.${name}`)}
            </Txt>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.white,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  // Tabs are equal until large text needs more for the longer words.
  icon: {width: 52, alignItems: 'center'},
});

export default TabBar;
