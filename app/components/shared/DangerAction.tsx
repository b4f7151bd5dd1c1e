import {useState, type ComponentProps} from 'react';
import Button from './Button';
import ConfirmSheet from './ConfirmSheet';

interface DangerActionProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'danger' | 'onClose'
> {
  /** The button's title. */
  action: string;
}

/** A red button that asks in a sheet before it acts. */
const DangerAction = ({action, ...question}: DangerActionProps) => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="quietDanger"
        title={action}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet danger {...question} onClose={() => setAsking(false)} />
      )}
    </>
  );
};

export default DangerAction;
