import type {Round} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {palette, space} from '../../assets/theme';
import {deleteRound, reorderRounds} from '../../redux/actions/races';
import {useAppDispatch} from '../../redux/hooks';
import {useEdits} from '../../utils/useEdits';
import NoRoundsCard from '../race/NoRoundsCard';
import RoundTitle from '../race/RoundTitle';
import Card from '../shared/Card';
import ConfirmSheet from '../shared/ConfirmSheet';
import FailureSheet from '../shared/FailureSheet';
import IconButton from '../shared/IconButton';
import Row from '../shared/Row';
import {orderAfterMove} from './moveRound';

interface PlannedRoundsProps {
  rounds: Round[];
}

const MOVES = [
  {step: -1, icon: ArrowUp, key: 'moveUp'},
  {step: 1, icon: ArrowDown, key: 'moveDown'},
] as const;

/** A race's rounds in running order. A move or a deletion is saved at once. */
const PlannedRounds = ({rounds}: PlannedRoundsProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {save, failure, dismiss} = useEdits();
  const [deleting, setDeleting] = useState<Round>();

  const toolsOf = (round: Round) => {
    const {id: roundId, raceId, name} = round;
    return (
      <Row spread style={styles.tools}>
        {MOVES.map(({step, icon, key}) => {
          const order = orderAfterMove(rounds, roundId, step);
          return (
            <IconButton
              key={key}
              icon={icon}
              label={t(`races.builder.${key}`, {name})}
              disabled={!order}
              onPress={() => save(reorderRounds(order ?? []))}
            />
          );
        })}
        <IconButton
          icon={Pencil}
          size={22}
          label={t('races.builder.editRound', {name})}
          onPress={() => navigation.navigate('RoundForm', {raceId, roundId})}
        />
        <IconButton
          icon={Trash}
          size={22}
          color="red"
          label={t('races.builder.deleteRound', {name})}
          onPress={() => setDeleting(round)}
        />
      </Row>
    );
  };

  return (
    <>
      {rounds.length === 0 && <NoRoundsCard />}
      {rounds.map(round => (
        <Card key={round.id}>
          <RoundTitle round={round} />
          {round.status === 'draft' && toolsOf(round)}
        </Card>
      ))}
      {deleting && (
        <ConfirmSheet
          danger
          title={t('races.builder.deleteTitle', {name: deleting.name})}
          body={t('races.builder.deleteRoundBody')}
          confirmTitle={t('common.delete')}
          onConfirm={() => dispatch(deleteRound(deleting.id))}
          onClose={() => setDeleting(undefined)}
        />
      )}
      <FailureSheet failure={failure} onClose={dismiss} />
    </>
  );
};

const styles = StyleSheet.create({
  tools: {
    marginBottom: -space.lg,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
});

export default PlannedRounds;
