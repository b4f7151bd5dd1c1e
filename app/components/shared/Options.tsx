import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {palette} from '../../assets/theme';
import type {ChoiceProps} from '../../models/choice';
import Touchable from './Touchable';
import Txt from './Txt';

interface OptionsProps<Value> extends Omit<ChoiceProps<Value>, 'label'> {
  style: StyleProp<ViewStyle>;
}

/** The radio buttons inside a `Segmented` or `Chips`. */
const Options = <Value,>({
  choices,
  value,
  onChange,
  disabled,
  style,
}: OptionsProps<Value>) =>
  choices.map(choice => {
    const chosen = choice.value === value;
    return (
      <Touchable
        key={String(choice.value)}
        role="radio"
        aria-checked={chosen}
        disabled={disabled}
        onPress={() => onChange(choice.value)}
        style={[styles.option, style, chosen && styles.chosen]}>
        <Txt
          variant="detail"
          weight="semiBold"
          color={chosen ? 'white' : 'ink'}
          centered>
          {choice.label}
        </Txt>
      </Touchable>
    );
  });

const styles = StyleSheet.create({
  option: {justifyContent: 'center'},
  chosen: {backgroundColor: palette.teal},
});

export default Options;
