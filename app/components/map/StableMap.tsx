import Layers from 'lucide-react-native/icons/layers';
import Scan from 'lucide-react-native/icons/scan';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {laneColor, palette} from '../../assets/theme';
import type {MapLine, MapMarker} from '../../services/map';
import {initialOf} from '../../utils/useCamelWords';
import {useFollowCamera} from '../../utils/useFollowCamera';
import IconButton from '../shared/IconButton';
import ListBody from '../shared/ListBody';
import MapWithSheet from '../shared/MapWithSheet';
import CamelCard from './CamelCard';
import LocationAccess from './LocationAccess';
import type {OwnPosition} from './useOwnPosition';
import type {Whereabouts} from './whereabouts';
import WhereaboutsRow from './WhereaboutsRow';

interface StableMapProps {
  whereabouts: Whereabouts[];
  own: OwnPosition;
}

const YOU = 'you';
const GLIDE_MS = 1500;

const camelMarkers = (whereabouts: Whereabouts[], chosen?: Whereabouts) =>
  whereabouts.flatMap(({camel, lane, fix}): MapMarker[] =>
    fix
      ? [
          {
            id: camel.id,
            kind: 'camel',
            position: fix.position,
            color: laneColor(lane),
            label: initialOf(camel.name),
            accessibilityLabel: camel.name,
            zIndex: camel === chosen?.camel ? 2 : 1,
            glideMs: GLIDE_MS,
          },
        ]
      : [],
  );

/** The camels on the map, over a list of them that works without its tiles. */
const StableMap = ({whereabouts, own}: StableMapProps) => {
  const {t} = useTranslation();
  const [choice, setChoice] = useState<{
    camelId: string;
    routing: boolean;
  } | null>(null);
  const [satellite, setSatellite] = useState(false);
  const [panned, setPanned] = useState(false);

  const chosen = whereabouts.find(({camel}) => camel.id === choice?.camelId);
  const you = own.position;
  const markers = camelMarkers(whereabouts, chosen).concat(
    you
      ? {
          id: YOU,
          kind: 'you',
          position: you,
          color: palette.blue,
          accessibilityLabel: t('map.you'),
        }
      : [],
  );
  const route: MapLine | null =
    choice?.routing && you && chosen?.fix
      ? {
          id: 'route',
          points: [you, chosen.fix.position],
          color: palette.blue,
          widthDp: 4,
          dashed: true,
        }
      : null;
  const inView =
    route?.points ??
    (chosen?.fix
      ? [chosen.fix.position]
      : markers.map(marker => marker.position));
  const camera = useFollowCamera(
    panned ? null : `${chosen?.camel.id ?? 'all'}:${inView.length}`,
    inView,
  );

  const onChoose = (camelId: string, routing = false) => {
    if (camelId !== YOU) {
      setChoice({camelId, routing});
      setPanned(false);
    }
  };
  const onShowAll = () => {
    setChoice(null);
    setPanned(false);
  };

  return (
    <>
      <MapWithSheet
        restingShare={0.34}
        sheetHidden={chosen !== undefined}
        map={{
          markers,
          lines: route ? [route] : [],
          camera,
          satellite,
          accessibilityLabel: t('map.label'),
          onMarkerPress: onChoose,
          onGesture: () => setPanned(true),
        }}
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
              onPress={onShowAll}
            />
          </>
        }>
        <ListBody
          data={whereabouts}
          keyExtractor={({camel}) => camel.id}
          renderItem={({item}) => (
            <WhereaboutsRow
              whereabouts={item}
              onPress={() => onChoose(item.camel.id)}
            />
          )}
          ListHeaderComponent={
            chosen ? null : <LocationAccess permission={own.permission} />
          }
          contentContainerStyle={styles.list}
        />
      </MapWithSheet>
      {chosen && (
        <CamelCard
          whereabouts={chosen}
          own={own}
          routing={choice?.routing ?? false}
          onRoute={() => onChoose(chosen.camel.id, true)}
          onClose={() => setChoice(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: {paddingTop: 0},
});

export default StableMap;
