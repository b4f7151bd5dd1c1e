import {Image, StyleSheet, View} from 'react-native';
import {palette} from '../../assets/theme';
import {useServices} from '../../context/ServicesContext';
import {initialOf} from '../../utils/useCamelWords';
import Txt from './Txt';

interface ThumbnailProps {
  uri: string | null;
  name: string;
  size: number;
}

/** A square photo, or the name's initial on sand. */
const Thumbnail = ({uri, name, size}: ThumbnailProps) => {
  const {Gradient} = useServices();
  const square = {width: size, height: size, borderRadius: size / 6};
  return uri ? (
    <Image source={{uri}} aria-label={name} style={square} />
  ) : (
    <View aria-hidden>
      <Gradient
        colors={[palette.sandLight, palette.sandDeep]}
        style={[styles.sand, square]}>
        <Txt
          weight="bold"
          color="sandInk"
          maxFontSizeMultiplier={1}
          style={{fontSize: size / 2.6, lineHeight: size / 1.5}}>
          {initialOf(name)}
        </Txt>
      </Gradient>
    </View>
  );
};

const styles = StyleSheet.create({
  sand: {alignItems: 'center', justifyContent: 'center'},
});

export default Thumbnail;
