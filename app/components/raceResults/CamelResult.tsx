import type {Round} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {laneColor, space} from '../../assets/theme';
import {hasData} from '../runs/run';
import SpeedChart from '../runs/SpeedChart';
import Button from '../shared/Button';
import Txt from '../shared/Txt';
import type {Finisher} from './finishers';
import ResultHeadline from './ResultHeadline';
import ResultNotices from './ResultNotices';
import RunFigures from './RunFigures';
import SplitBars from './SplitBars';

interface CamelResultProps {
  round: Round;
  finisher: Finisher;
  rival: Finisher | undefined;
  /** False for a deleted camel. */
  inStable: boolean;
}

const CamelResult = ({round, finisher, rival, inStable}: CamelResultProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const pair = rival ? [finisher, rival] : [finisher];

  const onCompare = () =>
    navigation.navigate('Compare', {
      runs: pair.map(({roundId, camelId}) => ({roundId, camelId})),
    });

  return (
    <ScrollView contentContainerStyle={styles.result}>
      <ResultHeadline finisher={finisher} />
      <ResultNotices run={finisher} roundDistanceM={round.distanceM} />
      {!hasData(finisher) && inStable && (
        <Button
          kind="outline"
          title={t('results.openCamel')}
          onPress={() =>
            navigation.navigate('CamelDetail', {camelId: finisher.camelId})
          }
        />
      )}
      {hasData(finisher) && (
        <>
          <RunFigures run={finisher} />
          {finisher.curve.length > 0 && (
            <SpeedChart
              curves={pair.map(({camelId, name, lane, curve}) => ({
                id: camelId,
                name,
                curve,
                color: laneColor(lane),
                faint: camelId !== finisher.camelId,
              }))}
            />
          )}
          <SplitBars run={finisher} />
          <Button
            kind="outline"
            icon={GitCompareArrows}
            title={t('results.compare')}
            onPress={onCompare}
          />
          <Txt variant="caption" color="muted">
            {t('results.timesExplained')} {t('results.unofficial')}
          </Txt>
        </>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  result: {gap: space.md, padding: space.lg, paddingTop: space.sm},
});

export default CamelResult;
