import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Failure} from '../../models/failure';
import {useRound} from '../../redux/hooks';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';
import FailureSheet from '../shared/FailureSheet';
import Sheet from '../shared/Sheet';
import MissingDevicesSheet from './MissingDevicesSheet';

interface StartRefusalSheetProps {
  failure: Failure | null;
  onClose: () => void;
}

/** Says why a round did not start, and offers the way past it. */
const StartRefusalSheet = ({failure, onClose}: StartRefusalSheetProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const live = useRound(failure?.roundId).data;

  if (failure?.code === 'camels_without_device') {
    return <MissingDevicesSheet failure={failure} onClose={onClose} />;
  }
  if (failure?.code !== 'another_round_live') {
    return <FailureSheet failure={failure} onClose={onClose} />;
  }
  return (
    <Sheet title={t('races.start.refused')} onClose={onClose}>
      <FailureNotice failure={failure} />
      {live && (
        <Button
          title={t('races.start.openLive')}
          onPress={() => {
            onClose();
            navigation.navigate('LiveRace', {
              raceId: live.raceId,
              roundId: live.id,
            });
          }}
        />
      )}
    </Sheet>
  );
};

export default StartRefusalSheet;
