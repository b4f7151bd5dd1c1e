import type {Race, Round} from '@midmar/core';
import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Logo} from '../../assets/svgs';
import {palette, radius, space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {useServices} from '../../context/ServicesContext';
import RunPills from '../runs/RunPills';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import type {Finisher} from './finishers';
import RunFigures from './RunFigures';
import TrailSketch from './TrailSketch';

export interface SharedResult {
  race: Race;
  round: Round;
  finisher: Finisher;
}

interface ResultCardProps extends SharedResult {
  ref: Ref<View>;
}

/** The picture is for other people, so it ignores this phone's text size. */
const PRINT = {color: 'white', maxFontSizeMultiplier: 1} as const;

/** The picture that is shared. Its corners are square, since chat apps paint clear ones black. */
const ResultCard = ({race, round, finisher, ref}: ResultCardProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {Gradient} = useServices();
  const {place, finished, runningTimeS} = finisher;
  const fieldSize = round.camelIds.length;
  return (
    <View ref={ref} collapsable={false}>
      <Gradient colors={[palette.teal, palette.blue]} style={styles.card}>
        <View>
          <Txt {...PRINT} weight="bold">
            {format.facts(...new Set([race.name, round.name]))}
          </Txt>
          <Txt {...PRINT} variant="detail">
            {format.facts(race.track, format.date(race.date))}
          </Txt>
        </View>
        <View>
          <Txt {...PRINT} weight="bold" color="sandLight">
            {format.facts(
              place !== null &&
                fieldSize > 1 &&
                t('results.place', {place, field: fieldSize}),
              format.roundDistance(round.distanceM),
            )}
          </Txt>
          <Txt {...PRINT} variant="title">
            {finisher.name}
          </Txt>
          <Row spread wrap>
            <View>
              {finished && (
                <Txt {...PRINT} variant="display">
                  {format.raceTime(finisher.totalTimeS)}
                </Txt>
              )}
              {runningTimeS !== null && (
                <Txt {...PRINT} variant="detail">
                  {t('results.basis.running')} {format.raceTime(runningTimeS)}
                </Txt>
              )}
            </View>
            <TrailSketch path={finisher.path} />
          </Row>
        </View>
        <RunPills run={finisher} />
        <View style={styles.figures}>
          <RunFigures run={finisher} maxFontSizeMultiplier={1} />
        </View>
        <Row spread wrap>
          <Row>
            <Logo width={34} height={20} />
            <Txt {...PRINT} variant="heading">
              {t('common.appName')}
            </Txt>
          </Row>
          <Txt {...PRINT} variant="caption">
            {t('results.unofficial')}
          </Txt>
        </Row>
      </Gradient>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.md, padding: space.lg},
  figures: {
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: palette.white,
  },
});

export default ResultCard;
