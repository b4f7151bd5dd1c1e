import Trophy from 'lucide-react-native/icons/trophy';
import {StyleSheet} from 'react-native';
import {palette, space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {useAppSelector} from '../../redux/hooks';
import {selectStatsOfRound} from '../../redux/selectors';
import {useCamelNames} from '../../utils/useCamelWords';
import Icon from '../shared/Icon';
import Row from '../shared/Row';
import Txt from '../shared/Txt';

interface RoundWinnerProps {
  roundId: string;
}

/** Who won and in what time, if the phone holds the results. */
const RoundWinner = ({roundId}: RoundWinnerProps) => {
  const format = useFormat();
  const nameOf = useCamelNames();
  const winner = useAppSelector(
    state => selectStatsOfRound(state, roundId)?.[0],
  );
  return (
    winner?.finished && (
      <Row style={styles.line}>
        <Icon icon={Trophy} color="goldInk" size={18} />
        <Txt weight="semiBold" numberOfLines={1} style={styles.name}>
          {nameOf(winner.camelId)}
        </Txt>
        <Txt weight="bold">{format.raceTime(winner.totalTimeS)}</Txt>
      </Row>
    )
  );
};

const styles = StyleSheet.create({
  line: {paddingTop: space.md, borderTopWidth: 1, borderColor: palette.divider},
  name: {flex: 1},
});

export default RoundWinner;
