import Star from 'lucide-react-native/icons/star';
import {memo} from 'react';
import {useFormat} from '../../context/FormatContext';
import Icon from '../shared/Icon';
import Row from '../shared/Row';
import Txt from '../shared/Txt';

interface LatestRatingProps {
  rating: number;
}

const LatestRating = ({rating}: LatestRatingProps) => {
  const format = useFormat();
  return (
    <Row gap="xs" role="img" aria-label={format.latestRating(rating)}>
      <Icon icon={Star} color="gold" size={18} filled />
      <Txt weight="bold">{rating}</Txt>
    </Row>
  );
};

export default memo(LatestRating);
