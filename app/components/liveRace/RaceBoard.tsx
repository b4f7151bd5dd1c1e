import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MapLine} from '../../services/map';
import {useFollowCamera} from '../../utils/useFollowCamera';
import IconButton from '../shared/IconButton';
import MapWithSheet from '../shared/MapWithSheet';
import {cornersOf, drawRunners, type Drawing} from './drawing';
import Leaderboard from './Leaderboard';
import type {Runner} from './runners';

interface RaceBoardProps {
  runners: Runner[];
  roundDistanceM: number;
  drawingOf: (runner: Runner) => Drawing;
  /** The way still to be run, where it is known. */
  course?: MapLine;
  /** The camera stays close to this camel. Null: it shows every trail. */
  pickedId: string | null;
  onPick: (camelId: string | null) => void;
  footer: ReactNode;
}

/** The map and leaderboard of a round, live or replayed. */
const RaceBoard = ({
  runners,
  roundDistanceM,
  drawingOf,
  course,
  pickedId,
  onPick,
  footer,
}: RaceBoardProps) => {
  const {t} = useTranslation();
  const [following, setFollowing] = useState(true);
  const {markers, lines: trails} = drawRunners(runners, drawingOf, pickedId);
  const lines = course ? [course, ...trails] : trails;

  const picked = markers.find(marker => marker.id === pickedId);
  const camera = useFollowCamera(
    following ? (picked?.id ?? 'all') : null,
    picked
      ? [picked.position]
      : lines
          .flatMap(line => cornersOf(line.points))
          .concat(markers.map(marker => marker.position)),
  );

  const onFollow = useCallback(
    (camelId: string | null) => {
      onPick(camelId);
      setFollowing(true);
    },
    [onPick],
  );

  const zoom = picked
    ? {icon: ZoomOut, label: t('live.zoomOut'), camelId: null}
    : {icon: ZoomIn, label: t('live.zoomIn'), camelId: runners[0]?.camelId};
  const {camelId = null, ...control} = following
    ? zoom
    : {icon: LocateFixed, label: t('live.follow'), camelId: pickedId};

  return (
    <MapWithSheet
      map={{
        markers,
        lines,
        camera,
        accessibilityLabel: t('live.map'),
        onMarkerPress: onFollow,
        onGesture: () => setFollowing(false),
      }}
      controls={
        markers.length > 0 && (
          <IconButton floating {...control} onPress={() => onFollow(camelId)} />
        )
      }
      footer={footer}>
      <Leaderboard
        runners={runners}
        roundDistanceM={roundDistanceM}
        pickedId={pickedId}
        onPick={onFollow}
      />
    </MapWithSheet>
  );
};

export default RaceBoard;
