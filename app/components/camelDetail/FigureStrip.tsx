import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {palette, space} from '../../assets/theme';
import {useIsCramped} from '../../utils/useIsCramped';
import Txt from '../shared/Txt';

interface FigureStripProps {
  /** One that is not known shows as a dash. */
  figures: {label: string; value: string | null | undefined}[];
}

/** Labelled figures at the foot of a card: side by side, or a line each where large text leaves no room. */
const FigureStrip = ({figures}: FigureStripProps) => {
  const cramped = useIsCramped();
  const stacked = useWindowDimensions().fontScale > 1 && cramped;

  return (
    <View style={[styles.strip, !stacked && styles.columns]}>
      {figures.map(({label, value}) => (
        <View
          key={label}
          accessible
          style={stacked ? styles.line : styles.column}>
          <Txt variant={cramped ? 'detail' : 'body'} weight="bold" centered>
            {value ?? '–'}
          </Txt>
          <Txt variant="caption" color="muted" centered>
            {label}
          </Txt>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  columns: {flexDirection: 'row', gap: space.sm},
  column: {flexGrow: 1, flexShrink: 1, minWidth: '28%'},
  line: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

export default FigureStrip;
