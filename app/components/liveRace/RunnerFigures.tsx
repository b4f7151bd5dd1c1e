import {averageSpeedMs} from '@midmar/core';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import Txt from '../shared/Txt';
import {ElapsedContext} from './ElapsedContext';
import type {Runner} from './runners';

type RunnerFiguresProps = Pick<Runner, 'distanceM' | 'finishS'>;

/** `3,240 m · 04:52 · avg 39.9` */
const RunnerFigures = ({distanceM, finishS}: RunnerFiguresProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const roundS = useContext(ElapsedContext);
  const elapsedS = finishS ?? roundS;
  const speed = format.speedValue(averageSpeedMs(distanceM, elapsedS));
  return (
    <Txt variant="detail" color="muted">
      <Txt variant="detail" weight="bold">
        {format.metres(distanceM)}
      </Txt>
      {` · ${format.facts(format.stopwatch(elapsedS), t('live.average', {speed}))}`}
    </Txt>
  );
};

export default RunnerFigures;
