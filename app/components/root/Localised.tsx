import {useMemo, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {palette} from '../../assets/theme';
import {FormatContext} from '../../context/FormatContext';
import {translators} from '../../locales';
import {useAppSelector} from '../../redux/hooks';
import {selectLanguage, selectSpeedUnit} from '../../redux/selectors';
import {createFormat} from '../../utils/format';

interface LocalisedProps {
  children: ReactNode;
}

/** Words, figures and direction all come from one value, so they switch together and with no restart. */
const Localised = ({children}: LocalisedProps) => {
  const language = useAppSelector(selectLanguage);
  const speedUnit = useAppSelector(selectSpeedUnit);
  const format = useMemo(
    () => createFormat(language, speedUnit),
    [language, speedUnit],
  );
  const {direction} = format;

  return (
    <I18nextProvider i18n={translators[language]}>
      <FormatContext value={format}>
        {/* A phone takes the direction from the style, and a browser from `dir`. */}
        <View
          style={[styles.root, {direction}]}
          {...{dir: direction, lang: language}}>
          {children}
        </View>
      </FormatContext>
    </I18nextProvider>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: palette.ground},
});

export default Localised;
