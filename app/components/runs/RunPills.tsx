import type {RoundStat} from '@midmar/core';
import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Pill from '../shared/Pill';
import Row from '../shared/Row';
import {bestByOf, hasData} from './run';

interface RunPillsProps {
  run: RoundStat;
}

/** What sets a result apart, if anything does. */
const RunPills = ({run}: RunPillsProps) => {
  const {t} = useTranslation();
  const bestBy = bestByOf(run);
  if (run.finished && !bestBy && run.marks.length === 0) {
    return null;
  }
  return (
    <Row wrap gap="xs" style={styles.pills}>
      {bestBy && (
        <Pill tone="good" icon={Trophy} text={t(`results.newBest.${bestBy}`)} />
      )}
      {!run.finished && hasData(run) && (
        <Pill tone="danger" text={t('results.unfinished')} />
      )}
      {run.marks.map(mark => (
        <Pill
          key={mark}
          tone={mark === 'no_data' ? 'neutral' : 'warning'}
          text={t(`results.mark.${mark}`)}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  pills: {maxWidth: '100%'},
});

export default RunPills;
