import {Portal} from '@gorhom/portal';
import {useIsFocused} from '@react-navigation/native';
import {useId} from 'react';
import SheetPanel, {type SheetProps} from './SheetPanel';

/**
 * A bottom sheet, open while it is mounted. It is drawn at the root, over the header and tabs,
 * a render later than its parent: keep a text input's state in a component inside the sheet.
 */
const Sheet = (sheet: SheetProps) => {
  // Without a key, a sheet that follows another would take over its closed panel.
  const key = useId();
  return (
    useIsFocused() && (
      <Portal>
        <SheetPanel key={key} {...sheet} />
      </Portal>
    )
  );
};

export default Sheet;
