import {StyleSheet, View, type TextStyle} from 'react-native';
import {palette, space} from '../../assets/theme';
import Row from './Row';
import Txt from './Txt';

interface FactListProps {
  facts: [label: string, value: string][];
  textStyle?: TextStyle;
}

/** Labelled values that can be copied. One too long for its line goes under its label. */
const FactList = ({facts, textStyle}: FactListProps) =>
  facts.length > 0 && (
    <View role="list">
      {facts.map(([label, value], index) => (
        <Row
          key={label}
          role="listitem"
          spread
          wrap
          gap="lg"
          style={index > 0 && styles.ruled}>
          <Txt variant="detail" color="muted" style={[styles.text, textStyle]}>
            {label}
          </Txt>
          <Txt selectable weight="semiBold" style={[styles.text, textStyle]}>
            {value}
          </Txt>
        </Row>
      ))}
    </View>
  );

const styles = StyleSheet.create({
  ruled: {
    marginTop: space.sm,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  text: {maxWidth: '100%'},
});

export default FactList;
