import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import type {QueuedEdit, RefusedEdit} from '../../models/edit';
import {discardEdit, retryEdit} from '../../redux/actions/queue';
import {useAppDispatch} from '../../redux/hooks';
import {useAction} from '../../utils/useAction';
import Button from '../shared/Button';
import Card from '../shared/Card';
import DangerAction from '../shared/DangerAction';
import FailureNotice from '../shared/FailureNotice';
import ListRow from '../shared/ListRow';
import EditContent from './EditContent';

interface EditCardProps {
  edit: QueuedEdit | RefusedEdit;
}

const EditCard = ({edit}: EditCardProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const retry = useAction(() => dispatch(retryEdit(edit.editId)));

  return (
    <Card>
      <ListRow
        title={t(`edits.kinds.${edit.kind}`)}
        detail={format.facts(
          edit.label,
          format.shortDate(edit.editedAt),
          format.time(edit.editedAt),
        )}
      />
      <EditContent edit={edit} />
      {'failure' in edit && (
        <>
          <FailureNotice failure={retry.failure ?? edit.failure} />
          <Button
            kind="outline"
            title={t('common.retry')}
            onPress={retry.run}
          />
          <DangerAction
            action={t('edits.discard')}
            title={t('edits.discardTitle')}
            body={t('edits.discardBody')}
            confirmTitle={t('edits.discard')}
            onConfirm={() => dispatch(discardEdit(edit.editId))}
          />
        </>
      )}
    </Card>
  );
};

export default EditCard;
