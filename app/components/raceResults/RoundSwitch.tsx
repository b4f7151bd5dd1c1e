import type {Round} from '@midmar/core';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {useAppSelector} from '../../redux/hooks';
import {selectRoundsOfRace} from '../../redux/selectors';
import StatusPill from '../races/StatusPill';
import Icon from '../shared/Icon';
import ListRow from '../shared/ListRow';
import Sheet from '../shared/Sheet';
import Touchable from '../shared/Touchable';
import Txt from '../shared/Txt';

interface RoundSwitchProps {
  round: Round;
  onSwitch: (roundId: string) => void;
}

/** In the header: which of its race's rounds this is, and the way to the others. */
const RoundSwitch = ({round, onSwitch}: RoundSwitchProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const rounds = useAppSelector(state =>
    selectRoundsOfRace(state, round.raceId),
  );
  if (rounds.length < 2) {
    return null;
  }
  const position = rounds.findIndex(({id}) => id === round.id) + 1;
  return (
    <>
      <Touchable
        aria-label={t('results.rounds')}
        onPress={() => setOpen(true)}
        style={styles.button}>
        <Txt weight="semiBold" color="white" maxFontSizeMultiplier={1.15}>
          {position}/{rounds.length}
        </Txt>
        <Icon icon={ChevronDown} color="white" size={18} />
      </Touchable>
      {open && (
        <Sheet title={t('results.rounds')} onClose={() => setOpen(false)}>
          {rounds.map(({id, name, distanceM, status}) => (
            <ListRow
              key={id}
              icon={id === round.id ? Check : Flag}
              title={name}
              detail={format.metres(distanceM)}
              onPress={() => {
                setOpen(false);
                onSwitch(id);
              }}>
              {status !== 'finished' && <StatusPill status={status} />}
            </ListRow>
          ))}
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
  },
});

export default RoundSwitch;
