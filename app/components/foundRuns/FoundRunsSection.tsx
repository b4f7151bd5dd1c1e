import {FIX_LOG_DAYS} from '@midmar/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFoundRuns} from '../../redux/hooks';
import Button from '../shared/Button';
import SectionTitle from '../shared/SectionTitle';
import Txt from '../shared/Txt';
import Unloaded from '../shared/Unloaded';
import FoundRunCard from './FoundRunCard';

interface FoundRunsSectionProps {
  camelId: string;
}

const SHOWN_AT_FIRST = 3;

/** The runs that a camel's device recorded while no round held them. */
const FoundRunsSection = ({camelId}: FoundRunsSectionProps) => {
  const {t} = useTranslation();
  const {data: runs = [], loading, failure, refetch} = useFoundRuns(camelId);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? runs : runs.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      <SectionTitle title={t('training.found.title')} />
      <Unloaded
        compact
        loading={loading}
        failure={runs.length > 0 ? null : failure}
        onRetry={refetch}>
        <Txt variant="detail" color="muted">
          {runs.length > 0
            ? t('training.found.about')
            : t('training.found.none', {
                span: t('units.days', {count: FIX_LOG_DAYS}),
              })}
        </Txt>
      </Unloaded>
      {shown.map(run => (
        <FoundRunCard key={run.camelId + run.brokeAt} run={run} />
      ))}
      {shown.length < runs.length && (
        <Button
          kind="quiet"
          title={t('training.found.showAll', {total: runs.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
};

export default FoundRunsSection;
