import type {PastRun} from '@midmar/core';
import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import type {RunRef} from '../../navigation/routes';
import {useCamelForm, usePastRuns} from '../../redux/hooks';
import RunRow from '../runs/RunRow';
import Chips from '../shared/Chips';
import EmptyState from '../shared/EmptyState';
import ListBody from '../shared/ListBody';
import Spinner from '../shared/Spinner';
import Unloaded from '../shared/Unloaded';
import {isSameRun} from './useSlots';

interface RunChoicesProps {
  camelId: string;
  taken: RunRef[];
  onPick: (run: PastRun) => void;
}

/** One camel's runs, by distance. */
const RunChoices = ({camelId, taken, onPick}: RunChoicesProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [distanceM, setDistanceM] = useState<number>();
  const distances = useCamelForm(camelId).data?.distances ?? [];
  const runs = usePastRuns({camelId, distanceM});

  const renderRun = (run: PastRun) => {
    const chosen = taken.some(other => isSameRun(run, other));
    return (
      <RunRow
        run={run}
        chosen={chosen}
        disabled={chosen || run.curve.length === 0}
        onPress={() => onPick(run)}
      />
    );
  };

  return (
    <ListBody
      data={runs.data}
      keyExtractor={run => run.roundId}
      renderItem={({item}) => renderRun(item)}
      onEndReached={runs.loadMore}
      ListHeaderComponent={
        distances.length > 1 ? (
          <Chips
            label={t('results.distance')}
            choices={[
              {value: undefined, label: t('common.all')},
              ...distances.map(({distanceM: value}) => ({
                value,
                label: format.roundDistance(value),
              })),
            ]}
            value={distanceM}
            onChange={setDistanceM}
          />
        ) : null
      }
      ListEmptyComponent={
        <Unloaded
          loading={runs.loading}
          failure={runs.failure}
          onRetry={runs.refetch}>
          <EmptyState
            icon={Flag}
            title={t('compare.noRuns.title')}
            body={t('compare.noRuns.body')}
          />
        </Unloaded>
      }
      ListFooterComponent={runs.loadingMore ? <Spinner /> : null}
    />
  );
};

export default RunChoices;
