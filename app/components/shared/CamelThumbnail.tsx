import type {Camel} from '@midmar/core';
import {useCamelPhoto} from '../../redux/hooks';
import Thumbnail from './Thumbnail';

interface CamelThumbnailProps {
  camel: Pick<Camel, 'id' | 'name'>;
  size?: number;
}

const CamelThumbnail = ({camel, size = 48}: CamelThumbnailProps) => (
  <Thumbnail
    uri={useCamelPhoto(camel.id, 'thumbnail')}
    name={camel.name}
    size={size}
  />
);

export default CamelThumbnail;
