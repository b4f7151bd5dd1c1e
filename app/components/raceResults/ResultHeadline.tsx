import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {useIsCramped} from '../../utils/useIsCramped';
import {hasData} from '../runs/run';
import LaneBadge from '../shared/LaneBadge';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import type {Finisher} from './finishers';

interface ResultHeadlineProps {
  finisher: Finisher;
}

const SHORT_NAME = 14;

/** Place and name, with the time from Start and the running time side by side. */
const ResultHeadline = ({finisher}: ResultHeadlineProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const cramped = useIsCramped();
  const {finished, runningTimeS} = finisher;
  return (
    <Row spread wrap gap="md">
      <Row gap="md" style={styles.camel}>
        <LaneBadge lane={finisher.lane} label={finisher.badge} size={40} />
        <View style={styles.words}>
          <Txt
            variant={finisher.name.length > SHORT_NAME ? 'heading' : 'title'}
            role="heading"
            maxFontSizeMultiplier={1.3}>
            {finisher.name}
          </Txt>
          {runningTimeS === null ? (
            finished && (
              <Txt variant="detail" color="muted">
                {t('results.noRunningTime')}
              </Txt>
            )
          ) : (
            <Row accessible role="group" wrap gap="xs">
              <Txt variant="detail" color="muted">
                {t('results.basis.running')}
              </Txt>
              <Txt variant="detail" weight="bold">
                {format.raceTime(runningTimeS)}
              </Txt>
            </Row>
          )}
        </View>
      </Row>
      {hasData(finisher) && (
        <View
          accessible
          role="group"
          style={cramped ? styles.timeBelow : styles.time}>
          <Txt
            variant="figure"
            color={finished ? 'ink' : 'muted'}
            maxFontSizeMultiplier={1.3}>
            {format.raceTime(finisher.totalTimeS)}
          </Txt>
          <Txt variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {t(finished ? 'results.totalTime' : 'results.untilEnd')}
          </Txt>
        </View>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  camel: {flexGrow: 1, flexShrink: 1, flexBasis: 180},
  words: {flex: 1},
  time: {alignItems: 'flex-end', marginStart: 'auto'},
  timeBelow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
});

export default ResultHeadline;
