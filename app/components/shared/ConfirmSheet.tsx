import {useTranslation} from 'react-i18next';
import {useAction} from '../../utils/useAction';
import Button from './Button';
import Sheet from './Sheet';
import SubmitButton from './SubmitButton';
import Txt from './Txt';

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmTitle: string;
  cancelTitle?: string;
  danger?: boolean;
  /** If it fails, the sheet stays and says why. */
  onConfirm: () => unknown;
  onClose: () => void;
}

const ConfirmSheet = ({
  title,
  body,
  confirmTitle,
  cancelTitle,
  danger,
  onConfirm,
  onClose,
}: ConfirmSheetProps) => {
  const {t} = useTranslation();
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Txt color="muted">{body}</Txt>
      <SubmitButton
        kind={danger ? 'danger' : 'primary'}
        title={confirmTitle}
        action={confirm}
      />
      <Button
        kind="quiet"
        title={cancelTitle ?? t('common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
};

export default ConfirmSheet;
