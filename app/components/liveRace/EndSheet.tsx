import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {endRound} from '../../redux/actions/rounds';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsOffline} from '../../redux/selectors';
import {nudgeRound} from '../../redux/sync/followRound';
import {useAction} from '../../utils/useAction';
import Button from '../shared/Button';
import Notice from '../shared/Notice';
import Sheet from '../shared/Sheet';
import SubmitButton from '../shared/SubmitButton';
import Txt from '../shared/Txt';
import {namesOrCount} from './wording';

interface EndSheetProps {
  roundId: string;
  /** The names of the camels whose trackers are behind. */
  behind: string[];
  /** The clock has already stopped. */
  waiting: boolean;
  onClose: () => void;
}

const EndSheet = ({roundId, behind, waiting, onClose}: EndSheetProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectIsOffline);

  const endNow = useAction(() => dispatch(endRound(roundId)));
  const stopClock = useAction(async () => {
    await dispatch(endRound(roundId, {wait: true}));
    dispatch(nudgeRound(roundId));
    onClose();
  });
  const offersWait = behind.length > 0 && !waiting;

  return (
    <Sheet title={t('live.end.title')} onClose={onClose}>
      {behind.length > 0 && (
        <Notice
          tone="warning"
          text={t('live.end.behind', {
            count: behind.length,
            camels: namesOrCount(behind, t, format),
          })}
        />
      )}
      <Txt color="muted">
        {t(offersWait ? 'live.end.waitHint' : 'live.end.body')}
      </Txt>
      {offline && <Notice icon={CloudOff} text={t('live.end.offline')} />}
      {offersWait && (
        <SubmitButton
          title={t('live.end.wait')}
          action={stopClock}
          disabled={offline || endNow.pending}
        />
      )}
      <SubmitButton
        kind={offersWait ? 'outline' : 'primary'}
        title={t('live.end.now')}
        action={endNow}
        disabled={offline || stopClock.pending}
      />
      <Button
        kind="quiet"
        title={t(waiting ? 'live.end.keepWaiting' : 'live.end.keepRacing')}
        onPress={onClose}
      />
    </Sheet>
  );
};

export default EndSheet;
