import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../redux/hooks';
import {selectIsUnsent} from '../../redux/selectors';
import Pill from './Pill';

interface UnsentMarkProps {
  /** Of any kind of record. */
  id: string;
}

/** Marks a record that has an edit the server has not yet taken. */
const UnsentMark = ({id}: UnsentMarkProps) => {
  const {t} = useTranslation();
  const unsent = useAppSelector(state => selectIsUnsent(state, id));
  return (
    unsent && (
      <Pill tone="warning" icon={CloudUpload} text={t('common.unsent')} />
    )
  );
};

export default UnsentMark;
