import type {RacedDistance} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import Chips from '../shared/Chips';

interface DistanceChipsProps {
  distances: RacedDistance[];
  value: number;
  onChange: (distanceM: number) => void;
}

const DistanceChips = ({distances, ...choice}: DistanceChipsProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Chips
      wrap
      label={t('form.distance')}
      choices={distances.map(({distanceM}) => ({
        value: distanceM,
        label: format.roundDistance(distanceM),
      }))}
      {...choice}
    />
  );
};

export default DistanceChips;
