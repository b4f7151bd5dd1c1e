import type {RoundStat} from '@midmar/core';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {bestByOf, hasData} from '../runs/run';
import Notice from '../shared/Notice';

interface ResultNoticesProps {
  run: RoundStat;
  roundDistanceM: number;
}

/** What `RunPills` says, with the reasons. */
const ResultNotices = ({run, roundDistanceM}: ResultNoticesProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const bestBy = bestByOf(run);
  return (
    <>
      {bestBy && (
        <Notice
          tone="good"
          icon={Trophy}
          text={t(`results.bestBy.${bestBy}`, {
            distance: format.roundDistance(roundDistanceM),
          })}
        />
      )}
      {!run.finished && hasData(run) && (
        <Notice
          tone="danger"
          icon={FlagOff}
          text={`${t('results.unfinished')}. ${t('results.unfinishedWhy', {
            covered: format.metres(run.distanceM),
            distance: format.metres(roundDistanceM),
          })}`}
        />
      )}
      {run.marks.map(mark => (
        <Notice
          key={mark}
          tone="warning"
          text={`${t(`results.mark.${mark}`)}. ${t(`results.markWhy.${mark}`)}`}
        />
      ))}
    </>
  );
};

export default ResultNotices;
