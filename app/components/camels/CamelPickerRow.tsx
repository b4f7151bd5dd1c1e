import type {Camel} from '@midmar/core';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {useCamelClass} from '../../utils/useCamelWords';
import CamelThumbnail from '../shared/CamelThumbnail';
import {choiceCardStyle} from '../shared/choiceCardStyle';
import Row from '../shared/Row';
import Touchable from '../shared/Touchable';
import Txt from '../shared/Txt';

export interface PickerRowOptions {
  /** Makes the row a button, or with `isChosen` a checkbox. */
  onPress: (camel: Camel) => void;
  isChosen?: (camel: Camel) => boolean;
  /** Pills under the name. */
  renderDetail?: (camel: Camel) => ReactNode;
  /** A mark or a figure at the row's end, as part of its target. */
  renderEnd?: (camel: Camel) => ReactNode;
  /** A button of its own, beside the row's target. */
  renderAction?: (camel: Camel) => ReactNode;
}

interface CamelPickerRowProps extends PickerRowOptions {
  camel: Camel;
}

const CamelPickerRow = ({
  camel,
  onPress,
  isChosen,
  renderDetail,
  renderEnd,
  renderAction,
}: CamelPickerRowProps) => {
  const format = useFormat();
  const camelClass = useCamelClass(camel);
  const chosen = isChosen?.(camel);
  return (
    <View style={[choiceCardStyle(chosen), styles.row]}>
      <Touchable
        role={isChosen ? 'checkbox' : 'button'}
        aria-checked={chosen}
        onPress={() => onPress(camel)}
        style={styles.target}>
        <CamelThumbnail camel={camel} />
        <View style={styles.words}>
          <Txt weight="bold">{camel.name}</Txt>
          <Txt variant="detail" color="muted">
            {format.facts(
              camelClass,
              camel.registrationNo && format.code(camel.registrationNo),
            )}
          </Txt>
          {renderDetail && <Row wrap>{renderDetail(camel)}</Row>}
        </View>
        {renderEnd?.(camel)}
      </Touchable>
      {renderAction?.(camel)}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  words: {flex: 1},
});

export default CamelPickerRow;
