import {memo} from 'react';
import {StyleSheet, View, type TextStyle, type ViewStyle} from 'react-native';
import {palette} from '../../assets/theme';
import {useServices} from '../../context/ServicesContext';
import Txt from './Txt';

interface InitialTileProps {
  initial: string;
  style: ViewStyle;
  textStyle: TextStyle;
}

const InitialTile = ({initial, style, textStyle}: InitialTileProps) => {
  const {Gradient} = useServices();
  return (
    <View aria-hidden>
      <Gradient
        colors={[palette.sandLight, palette.sandDeep]}
        style={[styles.sand, style]}>
        <Txt
          weight="bold"
          color="sandInk"
          maxFontSizeMultiplier={1}
          style={textStyle}>
          {initial}
        </Txt>
      </Gradient>
    </View>
  );
};

const styles = StyleSheet.create({
  sand: {alignItems: 'center', justifyContent: 'center'},
});

export default memo(InitialTile);
