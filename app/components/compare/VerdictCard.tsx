import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {palette, space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import Card from '../shared/Card';
import Icon from '../shared/Icon';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import type {ComparedStretch, Comparison, Verdict} from './comparison';

interface VerdictCardProps {
  basis: Comparison['basis'];
  total: ComparedStretch;
  verdict: Verdict;
  names: string[];
}

/** Who was faster, by which time, and where it was won. */
const VerdictCard = ({basis, total, verdict, names}: VerdictCardProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {winner, runnerUp, marginS, gain} = verdict;
  const endsOf = ({fromM, lengthM}: Omit<ComparedStretch, 'times'>) => ({
    from: format.metres(fromM),
    to: format.metres(fromM + lengthM),
  });
  const estimated = [winner, runnerUp].some(run => total.times[run]?.estimated);
  const won = estimated ? 'compare.wonRoughly' : 'compare.won';
  return (
    <Card style={styles.card}>
      <Row>
        <Icon icon={Trophy} color="sandLight" size={18} />
        <Txt
          variant="detail"
          weight="semiBold"
          color="sandLight"
          style={styles.basis}>
          {t(`compare.by.${basis}`)}
        </Txt>
      </Row>
      <Txt variant="heading" color="white">
        {t(marginS > 0 ? won : 'compare.level', {
          winner: names[winner] ?? '',
          runnerUp: names[runnerUp] ?? '',
          margin: format.seconds(marginS),
          span: t(
            total.fromM > 0 ? 'compare.between' : 'compare.over',
            endsOf(total),
          ),
        })}
      </Txt>
      {gain && marginS > 0 && (
        <Txt color="white">
          {t('compare.gain', {
            gain: format.seconds(gain.timeS),
            span: t(
              gain.fromM > 0 ? 'compare.between' : 'compare.inFirst',
              endsOf(gain),
            ),
          })}
        </Txt>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.xs, backgroundColor: palette.blue},
  basis: {flex: 1},
});

export default VerdictCard;
