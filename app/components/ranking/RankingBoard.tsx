import type {RacedDistance, TimeBasis} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import {useCamelNames} from '../../utils/useCamelWords';
import Button from '../shared/Button';
import ListBody from '../shared/ListBody';
import Notice from '../shared/Notice';
import PinnedFooter from '../shared/PinnedFooter';
import Unloaded from '../shared/Unloaded';
import CompareBar from './CompareBar';
import DistanceChips from './DistanceChips';
import PlacingCard from './PlacingCard';
import RankingFilters from './RankingFilters';
import {usePickedRuns} from './usePickedRuns';
import {usePlacings} from './usePlacings';

interface RankingBoardProps {
  distances: RacedDistance[];
  distanceM: number;
  onDistance: (distanceM: number) => void;
}

const RankingBoard = ({
  distances,
  distanceM,
  onDistance,
}: RankingBoardProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nameOf = useCamelNames();
  const [chosenBasis, setChosenBasis] = useState<TimeBasis>();
  const {search, basis, read, placings, leavesSomeOut} = usePlacings(
    distanceM,
    chosenBasis,
  );
  const picked = usePickedRuns();
  const soleId = picked.runs.length === 1 && picked.runs[0]?.camelId;

  const afresh =
    <Value,>(onChange: (value: Value) => void) =>
    (value: Value) => {
      picked.clear();
      onChange(value);
    };

  return (
    <>
      <ListBody
        data={placings}
        keyExtractor={({camelId}) => camelId}
        renderItem={({item}) => (
          <PlacingCard
            placing={item}
            {...picked.checkboxOf({
              camelId: item.camelId,
              roundId: item.best.roundId,
            })}
          />
        )}
        refreshing={read.refreshing}
        onRefresh={read.refetch}
        ListHeaderComponent={
          <View style={styles.controls}>
            <DistanceChips
              distances={distances}
              value={distanceM}
              onChange={afresh(onDistance)}
            />
            <RankingFilters
              filters={search.filters}
              basis={basis}
              onBasis={afresh(setChosenBasis)}
            />
          </View>
        }
        ListEmptyComponent={
          <Unloaded
            compact
            loading={read.loading}
            failure={read.data ? null : read.failure}
            onRetry={read.refetch}>
            {!leavesSomeOut && <Notice text={t('form.ranking.noMatch')} />}
          </Unloaded>
        }
        ListFooterComponent={
          leavesSomeOut ? <Notice text={t('form.ranking.leftOut')} /> : null
        }
      />
      <PinnedFooter>
        {soleId && (
          <Button
            kind="outline"
            title={t('form.ranking.open', {name: nameOf(soleId)})}
            onPress={() =>
              navigation.navigate('CamelDetail', {camelId: soleId})
            }
          />
        )}
        <CompareBar runs={picked.runs} />
      </PinnedFooter>
    </>
  );
};

const styles = StyleSheet.create({
  controls: {gap: space.sm},
});

export default RankingBoard;
