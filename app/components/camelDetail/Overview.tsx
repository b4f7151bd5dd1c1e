import type {Camel} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {useAppSelector, useCamelForm, useFoundRuns} from '../../redux/hooks';
import {selectNotesOfCamel} from '../../redux/selectors';
import FoundRunsSection from '../foundRuns/FoundRunsSection';
import ScrollBody from '../shared/ScrollBody';
import SectionTitle from '../shared/SectionTitle';
import FormSection from './FormSection';
import IdentitySection from './IdentitySection';
import NoteCard from './NoteCard';
import ProfileCard from './ProfileCard';
import WornDevice from './WornDevice';

interface OverviewProps {
  camel: Camel;
}

const Overview = ({camel}: OverviewProps) => {
  const {t} = useTranslation();
  const form = useCamelForm(camel.id);
  const found = useFoundRuns(camel.id);
  // Runs that wait to be saved come first. Word that there are none comes last.
  const hasFound = Boolean(found.data?.length);
  const [latestNote] = useAppSelector(state =>
    selectNotesOfCamel(state, camel.id),
  );
  return (
    <ScrollBody>
      <ProfileCard camel={camel} form={form.data} />
      <WornDevice camel={camel} />
      {hasFound && <FoundRunsSection found={found} />}
      <FormSection form={form} />
      {latestNote && (
        <>
          <SectionTitle title={t('notes.latest')} />
          <NoteCard note={latestNote} />
        </>
      )}
      <IdentitySection camel={camel} />
      {!hasFound && <FoundRunsSection found={found} />}
    </ScrollBody>
  );
};

export default Overview;
