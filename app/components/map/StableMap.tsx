import {useTabBarHeight} from '@react-navigation/bottom-tabs';
import Layers from 'lucide-react-native/icons/layers';
import Scan from 'lucide-react-native/icons/scan';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../shared/IconButton';
import MapWithSheet from '../shared/MapWithSheet';
import CamelCard from './CamelCard';
import type {OwnPosition} from './useOwnPosition';
import {useStableMap} from './useStableMap';
import type {Whereabouts} from './whereabouts';
import WhereaboutsList from './WhereaboutsList';

interface StableMapProps {
  whereabouts: Whereabouts[];
  own: OwnPosition;
}

/** The camels on the map, over a list of them that works without its tiles. */
const StableMap = ({whereabouts, own}: StableMapProps) => {
  const {t} = useTranslation();
  const {
    map,
    group,
    chosen,
    routing,
    showAll,
    showCamel,
    showRoute,
    closeCamel,
  } = useStableMap(whereabouts, own.position);
  const [satellite, setSatellite] = useState(false);
  // The card's foot lies over the tabs.
  const tabsDp = useTabBarHeight();
  const [cardDp, setCardDp] = useState(tabsDp);

  return (
    <>
      <MapWithSheet
        restingShare={0.4}
        cardDp={chosen && cardDp - tabsDp}
        map={{...map, satellite, accessibilityLabel: t('map.label')}}
        controls={
          <>
            <IconButton
              floating
              icon={Layers}
              label={t(satellite ? 'map.standard' : 'map.satellite')}
              onPress={() => setSatellite(!satellite)}
            />
            <IconButton
              floating
              icon={Scan}
              label={t('map.showAll')}
              onPress={showAll}
            />
          </>
        }>
        <WhereaboutsList
          whereabouts={group ?? whereabouts}
          permission={own.permission}
          onChoose={showCamel}
          onShowAll={group && showAll}
        />
      </MapWithSheet>
      {chosen && (
        <CamelCard
          whereabouts={chosen}
          own={own}
          routing={routing}
          onRoute={showRoute}
          onHeight={setCardDp}
          onClose={closeCamel}
        />
      )}
    </>
  );
};

export default StableMap;
