import type {Round} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {startRound} from '../../redux/actions/rounds';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsOffline} from '../../redux/selectors';
import {useAction} from '../../utils/useAction';
import {useIsCramped} from '../../utils/useIsCramped';
import RoundButtonDock from '../shared/RoundButtonDock';
import Txt from '../shared/Txt';
import StartNote from './StartNote';
import StartRefusalSheet from './StartRefusalSheet';

interface RaceActionProps {
  raceId: string;
  /** The round that the button acts on. Absent in a race with none. */
  round: Round | undefined;
  onOpen: (round: Round) => void;
}

/** The race page's big button: Start round, or whatever comes next in its place. */
const RaceAction = ({raceId, round, onOpen}: RaceActionProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const cramped = useIsCramped();
  const offline = useAppSelector(selectIsOffline);
  const start = useAction(async (roundId: string) =>
    onOpen(await dispatch(startRound(roundId))),
  );

  const buttonOf = () => {
    if (round && round.status !== 'draft') {
      const live = round.status === 'live';
      return {
        title: t(live ? 'races.page.watch' : 'races.page.results'),
        onPress: () => onOpen(round),
      };
    }
    if (!round?.camelIds.length) {
      return {
        title: t(round ? 'races.page.addCamels' : 'races.builder.addRound'),
        onPress: () =>
          navigation.navigate('RoundForm', {raceId, roundId: round?.id}),
      };
    }
    return {
      title: t('races.start.action'),
      busy: start.pending,
      disabled: offline,
      onPress: () => start.run(round.id),
    };
  };

  return (
    <RoundButtonDock beside={cramped && round !== undefined} {...buttonOf()}>
      {round && (
        <>
          <Txt
            weight="semiBold"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {round.name}
          </Txt>
          {round.status === 'draft' ? (
            <StartNote roundId={round.id} camelIds={round.camelIds} />
          ) : (
            <Txt
              variant="detail"
              color="muted"
              centered
              maxFontSizeMultiplier={1.3}>
              {t(
                round.status === 'live'
                  ? 'races.page.isLive'
                  : 'races.page.allFinished',
              )}
            </Txt>
          )}
        </>
      )}
      <StartRefusalSheet failure={start.failure} onClose={start.dismiss} />
    </RoundButtonDock>
  );
};

export default RaceAction;
