import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Failure} from '../../models/failure';
import DeviceSwapSheet from '../devices/DeviceSwapSheet';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';
import Sheet from '../shared/Sheet';

interface MissingDevicesSheetProps {
  failure: Failure;
  onClose: () => void;
}

/** Names the camels that block Start, and closes once each has been given a device. */
const MissingDevicesSheet = ({failure, onClose}: MissingDevicesSheetProps) => {
  const {t} = useTranslation();
  const [camels, setCamels] = useState(failure.camels ?? []);
  const [fittingId, setFittingId] = useState<string>();

  if (fittingId) {
    const others = camels.filter(({id}) => id !== fittingId);
    return (
      <DeviceSwapSheet
        camelId={fittingId}
        onFitted={others.length > 0 ? () => setCamels(others) : onClose}
        onClose={() => setFittingId(undefined)}
      />
    );
  }
  return (
    <Sheet title={t('races.start.refused')} onClose={onClose}>
      <FailureNotice failure={{...failure, camels}} />
      {camels.map(({id, name}) => (
        <Button
          key={id}
          kind={camels.length === 1 ? 'primary' : 'outline'}
          title={t('races.start.assign', {name})}
          onPress={() => setFittingId(id)}
        />
      ))}
    </Sheet>
  );
};

export default MissingDevicesSheet;
