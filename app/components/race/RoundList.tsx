import type {Round} from '@midmar/core';
import {useRef} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {space} from '../../assets/theme';
import Card from '../shared/Card';
import Dome from '../shared/Dome';
import DomeFoot, {FOOT_DP} from './DomeFoot';
import NoRoundsCard from './NoRoundsCard';
import OpenRoundCard from './OpenRoundCard';
import RoundTitle from './RoundTitle';
import RoundWinner from './RoundWinner';

interface RoundListProps {
  rounds: Round[];
  openId: string | undefined;
  onPress: (round: Round) => void;
}

/** Room for the round before the open one. */
const LEAD_IN_DP = 156;

/** A race's rounds on the dome. The open one is scrolled into view. */
const RoundList = ({rounds, openId, onPress}: RoundListProps) => {
  const scroller = useRef<ScrollView>(null);
  const shownId = useRef<string>(undefined);

  const onOpenLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    if (shownId.current !== openId && layout.height > 0) {
      shownId.current = openId;
      scroller.current?.scrollTo({y: Math.max(0, layout.y - LEAD_IN_DP)});
    }
  };

  return (
    <View style={styles.area}>
      <Dome style={styles.dome} />
      <ScrollView ref={scroller} contentContainerStyle={styles.cards}>
        {rounds.length === 0 && <NoRoundsCard />}
        {rounds.map(round =>
          round.id === openId ? (
            <View key={round.id} onLayout={onOpenLayout}>
              <OpenRoundCard round={round} />
            </View>
          ) : (
            <Card key={round.id} onPress={() => onPress(round)}>
              <RoundTitle round={round} />
              <RoundWinner roundId={round.id} />
            </Card>
          ),
        )}
      </ScrollView>
      <DomeFoot />
    </View>
  );
};

const styles = StyleSheet.create({
  area: {flex: 1},
  dome: {bottom: 0},
  cards: {gap: space.md, padding: space.lg, paddingBottom: FOOT_DP},
});

export default RoundList;
