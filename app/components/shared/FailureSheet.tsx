import {useTranslation} from 'react-i18next';
import type {Failure} from '../../models/failure';
import Button from './Button';
import FailureNotice from './FailureNotice';
import Sheet from './Sheet';

interface FailureSheetProps {
  failure: Failure | null;
  onClose: () => void;
}

/** Says why an action failed, where the screen has no place for a `FailureNotice` in view. */
const FailureSheet = ({failure, onClose}: FailureSheetProps) => {
  const {t} = useTranslation();
  return (
    failure && (
      <Sheet title={t('common.failed')} onClose={onClose}>
        <FailureNotice failure={failure} />
        <Button title={t('common.ok')} onPress={onClose} />
      </Sheet>
    )
  );
};

export default FailureSheet;
