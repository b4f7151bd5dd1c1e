import type {Edit, QueuedEdit} from '../../models/edit';

const isPhoto = ({kind}: Edit) => kind === 'setPhoto' || kind === 'removePhoto';

const isSwap = (edit: Edit) =>
  edit.kind === 'updateDevice' && 'camelId' in edit.content;

const refersTo = (edit: Edit, id: string) =>
  edit.id === id ||
  ('content' in edit && Object.values(edit.content).flat().includes(id));

/** Nothing depends on these, and a throttle or a thin link can hold one up for long. */
const canWait = (edit: Edit) =>
  isPhoto(edit) || edit.kind === 'sendSupportMessage';

/** The oldest edit that cannot wait, or else the oldest. */
export const nextToSend = (edits: QueuedEdit[]) =>
  edits.find(edit => !canWait(edit)) ?? edits[0];

/** Whether an edit would be refused, or end otherwise, if it passed an earlier one. */
export const mustFollow = (edit: Edit, earlier: Edit) =>
  earlier.kind.startsWith('create')
    ? refersTo(edit, earlier.id)
    : (edit.id === earlier.id && isPhoto(edit) === isPhoto(earlier)) ||
      (isSwap(edit) && isSwap(earlier));
