import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {StyleSheet, ScrollView} from 'react-native';
import {palette, space} from '../../assets/theme';
import type {Trail} from '../../models/feed';
import PinnedFooter from '../shared/PinnedFooter';
import CamelSwitcher from './CamelSwitcher';
import DrivingFigures from './DrivingFigures';
import type {Runner} from './runners';
import SpeechSwitch from './SpeechSwitch';

interface DrivingViewProps {
  runners: Runner[];
  roundDistanceM: number;
  startedAt: number;
  /** The camel to show first. Null: the leader. */
  pickedId: string | null;
  trailOf: (runner: Runner) => Trail;
  cutOff: boolean;
  footer: ReactNode;
  onClose: () => void;
}

const GOING_BACK = ['GO_BACK', 'POP'];

/** One camel, to be read at arm's length. */
const DrivingView = ({
  runners,
  roundDistanceM,
  startedAt,
  pickedId,
  trailOf,
  cutOff,
  footer,
  onClose,
}: DrivingViewProps) => {
  const navigation = useNavigation();
  const first = runners.find(each => each.camelId === pickedId) ?? runners[0];
  const [lane, setLane] = useState(first?.lane);
  const runner = runners.find(each => each.lane === lane);

  // Back leads to the map, not out of the round.
  usePreventRemove(true, ({data: {action}}) =>
    GOING_BACK.includes(action.type) ? onClose() : navigation.dispatch(action),
  );

  return (
    <>
      <ScrollView style={styles.view} contentContainerStyle={styles.body}>
        {runner && (
          <>
            <CamelSwitcher
              runner={runner}
              fieldSize={runners.length}
              cutOff={cutOff}
              onSwitch={setLane}
            />
            <DrivingFigures runner={runner} roundDistanceM={roundDistanceM} />
            <SpeechSwitch
              runner={runner}
              trail={trailOf(runner)}
              startedAt={startedAt}
            />
          </>
        )}
      </ScrollView>
      <PinnedFooter>{footer}</PinnedFooter>
    </>
  );
};

const styles = StyleSheet.create({
  view: {backgroundColor: palette.white},
  body: {
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});

export default DrivingView;
