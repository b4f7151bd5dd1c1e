import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Zap from 'lucide-react-native/icons/zap';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../assets/theme';
import NoteList from '../components/camelDetail/NoteList';
import Overview from '../components/camelDetail/Overview';
import PastRaces from '../components/camelDetail/PastRaces';
import Button from '../components/shared/Button';
import IconButton from '../components/shared/IconButton';
import PinnedFooter from '../components/shared/PinnedFooter';
import Row from '../components/shared/Row';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import Segmented from '../components/shared/Segmented';
import Unloaded from '../components/shared/Unloaded';
import type {ScreenProps} from '../navigation/routes';
import {useAppSelector, useCamelNotes} from '../redux/hooks';
import {selectCamel} from '../redux/selectors';
import {useIsCramped} from '../utils/useIsCramped';

const SECTIONS = {overview: Overview, races: PastRaces, notes: NoteList};
type SectionName = keyof typeof SECTIONS;

const CamelDetailScreen = ({
  navigation,
  route: {
    params: {camelId},
  },
}: ScreenProps<'CamelDetail'>) => {
  const {t} = useTranslation();
  const camel = useAppSelector(state => selectCamel(state, camelId));
  const {loading, failure, refetch} = useCamelNotes(camelId);
  const [section, setSection] = useState<SectionName>('overview');
  const cramped = useIsCramped();
  const Section = SECTIONS[section];

  if (!camel || camel.deleted) {
    return (
      <Screen title={t('camels.detail.title')}>
        <ScrollBody>
          <Unloaded loading={loading} failure={failure} onRetry={refetch} />
        </ScrollBody>
      </Screen>
    );
  }

  const onAddNote = () => {
    navigation.navigate('NoteForm', {camelId});
    setSection('notes');
  };

  return (
    <Screen
      title={camel.name}
      actions={
        <IconButton
          icon={Pencil}
          color="white"
          label={t('camels.form.editTitle')}
          onPress={() => navigation.navigate('CamelForm', {camelId})}
        />
      }>
      <View style={styles.sections}>
        <Segmented
          label={t('camels.detail.show')}
          choices={(Object.keys(SECTIONS) as SectionName[]).map(value => ({
            value,
            label: t(`camels.detail.sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      </View>
      <Section camel={camel} />
      <PinnedFooter>
        <Row>
          <Button
            grow
            kind="outline"
            icon={cramped ? undefined : Zap}
            title={t('training.quickRun.title')}
            onPress={() => navigation.navigate('QuickRun', {camelId})}
          />
          <Button
            grow
            icon={cramped ? undefined : Star}
            title={t('notes.add')}
            onPress={onAddNote}
          />
        </Row>
      </PinnedFooter>
    </Screen>
  );
};

const styles = StyleSheet.create({
  sections: {
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingHorizontal: space.lg,
  },
});

export default CamelDetailScreen;
