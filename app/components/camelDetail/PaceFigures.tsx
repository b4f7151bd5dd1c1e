import type {RankedCamel, TimedRun} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useServerNow} from '../../utils/useServerNow';
import FigureStrip from './FigureStrip';

interface PaceFiguresProps extends Pick<
  RankedCamel,
  'lastKmSpeedMs' | 'lastRunAt'
> {
  latest: TimedRun | undefined;
  /** Given if `lastRunAt` is of this distance alone. */
  distanceM?: number;
}

/** How a camel has been going lately. */
const PaceFigures = ({
  latest,
  lastKmSpeedMs,
  lastRunAt,
  distanceM,
}: PaceFiguresProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useServerNow(60_000);
  return (
    <FigureStrip
      figures={[
        {
          label: t('form.latest'),
          value: latest && format.raceTime(latest.timeS),
        },
        {
          label: t('form.lastKm'),
          value: lastKmSpeedMs ? format.speed(lastKmSpeedMs) : null,
        },
        {
          label: distanceM
            ? t('form.lastAt', {distance: format.roundDistance(distanceM)})
            : t('camels.detail.lastRun'),
          value: format.daysSince(lastRunAt, now),
        },
      ]}
    />
  );
};

export default PaceFigures;
