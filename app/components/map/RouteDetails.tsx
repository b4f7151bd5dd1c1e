import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import Notice from '../shared/Notice';
import Row from '../shared/Row';
import Segmented from '../shared/Segmented';
import Txt from '../shared/Txt';
import LocationAccess from './LocationAccess';
import type {OwnPosition} from './useOwnPosition';
import {etaMinutes, type Travel} from './whereabouts';

interface RouteDetailsProps {
  distanceM: number | null;
  own: OwnPosition;
}

const TRAVELS: Travel[] = ['walk', 'drive'];

/** The route's length and time, or why there is none. */
const RouteDetails = ({distanceM, own}: RouteDetailsProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [travel, setTravel] = useState<Travel>('drive');

  if (own.permission.status !== 'granted') {
    return <LocationAccess permission={own.permission} />;
  }
  if (distanceM === null) {
    return own.failed ? (
      <Notice tone="warning" text={t('map.route.noSignal')} />
    ) : (
      <Notice text={t('map.route.locating')} />
    );
  }
  const etaOf = (way: Travel) => format.minutes(etaMinutes(distanceM, way));
  return (
    <>
      <Row spread wrap>
        <Txt variant="title" maxFontSizeMultiplier={1.2}>
          {format.facts(format.roughDistance(distanceM), etaOf(travel))}
        </Txt>
        <Txt variant="detail" color="muted" maxFontSizeMultiplier={1.2}>
          {t('map.route.approximate')}
        </Txt>
      </Row>
      <Segmented
        label={t('map.route.travel')}
        choices={TRAVELS.map(way => ({
          value: way,
          label: format.facts(t(`map.route.${way}`), etaOf(way)),
        }))}
        value={travel}
        onChange={setTravel}
      />
    </>
  );
};

export default RouteDetails;
