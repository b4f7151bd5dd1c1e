import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import GiantFigure from './GiantFigure';
import ProgressBar from './ProgressBar';
import type {Runner} from './runners';
import {headlineOf} from './wording';

interface DrivingFiguresProps {
  runner: Runner;
  roundDistanceM: number;
}

const DrivingFigures = ({runner, roundDistanceM}: DrivingFiguresProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {lane, distanceM} = runner;
  return (
    <>
      <GiantFigure {...headlineOf(runner, t, format)} />
      <GiantFigure
        figure={format.number(roundDistanceM - Math.round(distanceM))}
        caption={t('live.driving.toGo')}
        color="blue"
      />
      <ProgressBar
        lane={lane}
        share={distanceM / roundDistanceM}
        heightDp={14}
      />
    </>
  );
};

export default DrivingFigures;
