import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Logo} from '../../assets/svgs';
import {space} from '../../assets/theme';
import Txt from '../shared/Txt';

const Brand = () => {
  const {t} = useTranslation();
  return (
    <View style={styles.brand}>
      <Logo width={112} height={66} />
      <Txt
        variant="display"
        color="white"
        role="heading"
        maxFontSizeMultiplier={1}>
        {t('common.appName')}
      </Txt>
      <Txt color="white" centered>
        {t('account.tagline')}
      </Txt>
    </View>
  );
};

const styles = StyleSheet.create({
  brand: {alignItems: 'center', marginBottom: space.xl},
});

export default Brand;
