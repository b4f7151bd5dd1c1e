import type {ComponentProps} from 'react';
import type {Action} from '../../utils/useAction';
import Button from './Button';
import FailureNotice from './FailureNotice';

interface SubmitButtonProps extends Omit<
  ComponentProps<typeof Button>,
  'onPress' | 'busy'
> {
  action: Action<[]>;
}

/** A form's main button, under the reason that its last try failed. */
const SubmitButton = ({action, ...button}: SubmitButtonProps) => (
  <>
    <FailureNotice failure={action.failure} />
    <Button busy={action.pending} onPress={action.run} {...button} />
  </>
);

export default SubmitButton;
