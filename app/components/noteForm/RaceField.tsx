import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import Button from '../shared/Button';
import Card from '../shared/Card';
import ListRow from '../shared/ListRow';
import Sheet from '../shared/Sheet';
import RaceChoices from './RaceChoices';
import {useLinkedRace} from './useLinkedRace';
import type {NoteFieldProps} from './useNoteEditor';

const RaceField = ({control}: NoteFieldProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {
    field: {value: raceId, onChange},
  } = useController({control, name: 'raceId'});
  const race = useLinkedRace(raceId);
  const [choosing, setChoosing] = useState(false);

  const onChoose = (id: string) => {
    onChange(id);
    setChoosing(false);
  };

  return (
    <Card>
      <ListRow
        icon={Flag}
        title={
          race?.name ?? t(raceId ? 'notes.race.linked' : 'notes.race.link')
        }
        detail={
          race
            ? format.facts(race.track, format.date(race.date))
            : t('camels.form.optional')
        }
        onPress={() => setChoosing(true)}
      />
      {raceId && (
        <Button
          kind="quiet"
          title={t('notes.race.unlink')}
          onPress={() => onChange(null)}
        />
      )}
      {choosing && (
        <Sheet title={t('notes.race.link')} onClose={() => setChoosing(false)}>
          <RaceChoices onChoose={onChoose} />
        </Sheet>
      )}
    </Card>
  );
};

export default RaceField;
