import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LatLng} from '../../services/map';
import {useFollowCamera} from '../../utils/useFollowCamera';
import {huddleMarker, huddlesOf, routeLine, youMarker} from './mapMarkers';
import type {Whereabouts} from './whereabouts';

interface Focus {
  /** The camels of a shared marker that was tapped. */
  groupIds?: string[];
  camelId?: string;
  routing?: boolean;
}

/** What the map draws and frames: the whole stable, a group, one camel, or the route to it. */
export const useStableMap = (all: Whereabouts[], you: LatLng | null) => {
  const {t} = useTranslation();
  const [{groupIds, camelId, routing = false}, setFocus] = useState<Focus>({});
  const [panned, setPanned] = useState(false);
  // Until the map knows its scale there is one marker, and not one for each camel of a large stable.
  const [metresPerDp, setMetresPerDp] = useState(Infinity);
  const chosen = all.find(({camel}) => camel.id === camelId);
  const group =
    groupIds && all.filter(({camel}) => groupIds.includes(camel.id));

  const huddles = [
    all.filter(each => each !== chosen),
    chosen ? [chosen] : [],
  ].flatMap(camels => huddlesOf(camels, metresPerDp));
  const markers = huddles
    .map(huddle => huddleMarker(huddle, t, camelId))
    .concat(you ? youMarker(you, t('map.you')) : []);
  const lines =
    routing && you && chosen?.fix ? [routeLine(you, chosen.fix.position)] : [];

  const subjects = chosen?.fix ? [chosen] : group;
  const inView = (subjects ?? all)
    .flatMap(({fix}) => fix?.position ?? [])
    .concat(you && (routing || !subjects) ? you : []);
  const camera = useFollowCamera(
    panned ? null : [camelId, groupIds?.[0], inView.length].join(),
    inView,
  );

  const focusOn = (focus: Focus) => {
    setFocus(focus);
    setPanned(false);
  };
  const onMarkerPress = (id: string) => {
    const ids = huddles
      .map(({members}) => members.map(({camel}) => camel.id))
      .find(([first]) => first === id);
    if (ids) {
      focusOn(ids.length > 1 ? {groupIds: ids} : {groupIds, camelId: id});
    }
  };

  return {
    map: {
      markers,
      lines,
      camera,
      onMarkerPress,
      onGesture: () => setPanned(true),
      onScale: setMetresPerDp,
    },
    group,
    chosen,
    routing,
    showAll: () => focusOn({}),
    showCamel: (id: string) => focusOn({groupIds, camelId: id}),
    showRoute: () => focusOn({groupIds, camelId, routing: true}),
    closeCamel: () => setFocus({groupIds}),
  };
};
