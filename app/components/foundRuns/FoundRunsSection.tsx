import {FIX_LOG_DAYS, type FoundRun} from '@midmar/core';
import Radar from 'lucide-react-native/icons/radar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Read} from '../../models/read';
import Button from '../shared/Button';
import Notice from '../shared/Notice';
import SectionTitle from '../shared/SectionTitle';
import Txt from '../shared/Txt';
import Unloaded from '../shared/Unloaded';
import FoundRunCard from './FoundRunCard';

interface FoundRunsSectionProps {
  found: Read<FoundRun[] | undefined>;
}

const SHOWN_AT_FIRST = 3;

/** The runs that a camel's device recorded while no round held them. */
const FoundRunsSection = ({
  found: {data: runs = [], loading, failure, refetch},
}: FoundRunsSectionProps) => {
  const {t} = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? runs : runs.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      <SectionTitle title={t('training.found.title')}>
        {runs.length > 0 && (
          <Txt variant="detail" color="muted">
            {t('training.found.about')}
          </Txt>
        )}
      </SectionTitle>
      {runs.length === 0 && (
        <Unloaded compact loading={loading} failure={failure} onRetry={refetch}>
          <Notice
            icon={Radar}
            text={t('training.found.none', {
              span: t('units.days', {count: FIX_LOG_DAYS}),
            })}
          />
        </Unloaded>
      )}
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
