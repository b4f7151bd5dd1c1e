import {useTranslation} from 'react-i18next';
import type {ColorName} from '../../assets/theme';
import {useAppSelector} from '../../redux/hooks';
import {
  selectCamelsById,
  selectDevicesById,
  selectIsOffline,
  selectLiveRound,
} from '../../redux/selectors';
import Txt from '../shared/Txt';
import {obstacleOf} from './obstacle';

interface StartNoteProps {
  roundId: string;
  camelIds: string[];
}

/** What the trainer should know before pressing Start. */
const StartNote = ({roundId, camelIds}: StartNoteProps) => {
  const {t} = useTranslation();
  const offline = useAppSelector(selectIsOffline);
  const live = useAppSelector(selectLiveRound);
  const camels = useAppSelector(selectCamelsById);
  const devices = useAppSelector(selectDevicesById);
  const obstacle = obstacleOf(camelIds, camels, devices);

  const say = (text: string, color: ColorName) => (
    <Txt variant="detail" color={color} centered maxFontSizeMultiplier={1.3}>
      {text}
    </Txt>
  );

  if (offline) {
    return say(t('races.start.needsNetwork'), 'goldInk');
  }
  if (live && live.id !== roundId) {
    return say(t('failures.another_round_live'), 'red');
  }
  if (camelIds.length === 0) {
    return say(t('failures.round_has_no_camels'), 'muted');
  }
  if (!obstacle) {
    return say(t('races.start.ready'), 'muted');
  }
  const trouble = t(`races.start.notes.${obstacle.kind}`, {
    count: obstacle.camelIds.length,
    name: camels[obstacle.camelIds[0] ?? '']?.name,
  });
  return obstacle.kind === 'noDevice'
    ? say(trouble, 'red')
    : say(`${trouble} ${t('races.start.stillStart')}`, 'goldInk');
};

export default StartNote;
