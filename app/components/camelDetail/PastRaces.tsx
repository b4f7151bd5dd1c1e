import type {Camel, PastRun} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import {usePastRuns} from '../../redux/hooks';
import CompareBar from '../ranking/CompareBar';
import {usePickedRuns} from '../ranking/usePickedRuns';
import RunRow from '../runs/RunRow';
import Button from '../shared/Button';
import EmptyState from '../shared/EmptyState';
import IconButton from '../shared/IconButton';
import ListBody from '../shared/ListBody';
import Unloaded from '../shared/Unloaded';

interface PastRacesProps {
  camel: Camel;
}

const PastRaces = ({camel}: PastRacesProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {
    data: runs,
    failure,
    refetch,
    ...read
  } = usePastRuns({camelId: camel.id});
  const [picking, setPicking] = useState(false);
  const picked = usePickedRuns();

  const onOpen = ({raceId, roundId, camelId}: PastRun) =>
    navigation.navigate('RaceResults', {raceId, roundId, camelId});

  const onCancel = () => {
    picked.clear();
    setPicking(false);
  };

  return (
    <>
      {runs.length > 1 && (
        <View style={styles.compare}>
          {picking ? (
            <CompareBar runs={picked.runs}>
              <IconButton
                icon={X}
                color="muted"
                label={t('common.cancel')}
                onPress={onCancel}
              />
            </CompareBar>
          ) : (
            <Button
              kind="quiet"
              icon={GitCompareArrows}
              title={t('form.compare.start')}
              onPress={() => setPicking(true)}
            />
          )}
        </View>
      )}
      <ListBody
        data={runs}
        keyExtractor={run => run.roundId}
        renderItem={({item}) => (
          <RunRow
            run={item}
            onPress={() => onOpen(item)}
            {...(picking && picked.checkboxOf(item))}
          />
        )}
        contentContainerStyle={runs.length > 1 && styles.underCompare}
        onEndReached={read.loadMore}
        refreshing={read.refreshing}
        onRefresh={refetch}
        ListEmptyComponent={
          <Unloaded loading={read.loading} failure={failure} onRetry={refetch}>
            <EmptyState
              icon={Flag}
              title={t('form.past.none')}
              body={t('form.past.noneBody')}
            />
          </Unloaded>
        }
        ListFooterComponent={
          read.hasMore ? (
            <Unloaded
              compact
              loading={read.loadingMore || !failure}
              failure={failure}
              onRetry={read.loadMore}
            />
          ) : null
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  compare: {paddingVertical: space.xs, paddingHorizontal: space.lg},
  underCompare: {paddingTop: space.xs},
});

export default PastRaces;
