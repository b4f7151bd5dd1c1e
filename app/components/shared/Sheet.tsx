import {Portal} from '@gorhom/portal';
import {useIsFocused} from '@react-navigation/native';
import SheetPanel, {type SheetProps} from './SheetPanel';

/**
 * A bottom sheet, open while it is mounted. It is drawn at the root, over the header and tabs,
 * a render later than its parent: keep a text input's state in a component inside the sheet.
 */
const Sheet = (sheet: SheetProps) =>
  useIsFocused() && (
    <Portal>
      <SheetPanel {...sheet} />
    </Portal>
  );

export default Sheet;
