import type {UserChanges} from '@midmar/core';
import {useAppSelector} from '../../redux/hooks';
import {selectUnsentEdits} from '../../redux/selectors';
import UnsentMark from '../shared/UnsentMark';

interface UnsentPreferenceProps {
  names: readonly (keyof UserChanges)[];
}

/** Shows while the server has not taken a change to one of these preferences. */
const UnsentPreference = ({names}: UnsentPreferenceProps) => {
  const unsent = useAppSelector(selectUnsentEdits).find(
    edit =>
      edit.kind === 'updatePreferences' &&
      names.some(name => name in edit.content),
  );
  return unsent && <UnsentMark id={unsent.id} />;
};

export default UnsentPreference;
