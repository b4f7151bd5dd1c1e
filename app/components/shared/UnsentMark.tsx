import {useAppSelector} from '../../redux/hooks';
import {selectIsUnsent} from '../../redux/selectors';
import UnsentPill from './UnsentPill';

interface UnsentMarkProps {
  /** Of any kind of record. */
  id: string;
}

/** Marks a record that has an edit the server has not yet taken. */
const UnsentMark = ({id}: UnsentMarkProps) => {
  const unsent = useAppSelector(state => selectIsUnsent(state, id));
  return unsent && <UnsentPill />;
};

export default UnsentMark;
