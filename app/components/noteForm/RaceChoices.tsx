import {foldForSearch} from '@midmar/core';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useRaces} from '../../redux/hooks';
import ListRow from '../shared/ListRow';
import Notice from '../shared/Notice';
import SearchField from '../shared/SearchField';
import Unloaded from '../shared/Unloaded';

interface RaceChoicesProps {
  onChoose: (raceId: string) => void;
}

const MOST_SHOWN = 6;

/** The latest races that match a search. It reads older pages until it has enough. */
const RaceChoices = ({onChoose}: RaceChoicesProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {
    data: races,
    loading,
    failure,
    refetch,
    hasMore,
    loadMore,
  } = useRaces();
  const [query, setQuery] = useState('');

  const choices = useMemo(
    () =>
      races.map(({id, name, track, date}) => {
        const detail = format.facts(track, format.date(date));
        return {id, name, detail, text: foldForSearch(name + detail)};
      }),
    [races, format],
  );
  const wanted = foldForSearch(query);
  const matches = choices.filter(({text}) => text.includes(wanted));
  const isFull = matches.length > MOST_SHOWN;
  const isSeeking = !isFull && hasMore && !failure;

  useEffect(() => {
    if (isSeeking) {
      loadMore();
    }
  }, [isSeeking, loadMore, races]);

  return (
    <>
      <SearchField
        label={t('notes.race.search')}
        value={query}
        onChange={setQuery}
      />
      {matches.slice(0, MOST_SHOWN).map(({id, name, detail}) => (
        <ListRow
          key={id}
          title={name}
          detail={detail}
          onPress={() => onChoose(id)}
        />
      ))}
      {isFull && <Notice text={t('notes.race.more')} />}
      {matches.length === 0 && (
        <Unloaded
          compact
          loading={loading || isSeeking}
          failure={failure}
          onRetry={refetch}>
          <Notice text={t(wanted ? 'notes.race.noMatch' : 'notes.race.none')} />
        </Unloaded>
      )}
    </>
  );
};

export default RaceChoices;
