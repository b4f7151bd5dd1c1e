import {Activity, useState, type ReactNode} from 'react';

interface RowSlotProps {
  children: ReactNode;
}

/** Once emptied, it keeps its last row built but hidden, since refilling a row is cheaper than building one. */
const RowSlot = ({children}: RowSlotProps) => {
  const [row, setRow] = useState(children);
  if (children && children !== row) {
    setRow(children);
  }
  return <Activity mode={children ? 'visible' : 'hidden'}>{row}</Activity>;
};

export default RowSlot;
