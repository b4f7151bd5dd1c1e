import type {
  CamelChanges,
  DeviceChanges,
  DeviceSettings,
  NoteChanges,
  RaceChanges,
  RoundChanges,
  UserChanges,
} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import english from '../../locales/en/edits';
import type {Edit} from '../../models/edit';
import {useAppSelector} from '../../redux/hooks';
import {selectRacesById} from '../../redux/selectors';
import {embedIn} from '../../utils/embedIn';
import {useCamelNames} from '../../utils/useCamelWords';
import FactList from '../shared/FactList';

interface EditContentProps {
  edit: Edit;
}

type Content = CamelChanges &
  DeviceChanges &
  DeviceSettings &
  NoteChanges &
  RaceChanges &
  RoundChanges &
  UserChanges;

const FIELDS = Object.keys(english.fields) as (keyof typeof english.fields)[];

/** What an edit would write, in words that the user can read and copy. */
const EditContent = ({edit}: EditContentProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const nameOf = useCamelNames();
  const races = useAppSelector(selectRacesById);

  const content: Content = 'content' in edit ? edit.content : {};
  const {sex, camelId, camelIds, raceId, date, distanceM, language, speedUnit} =
    content;
  const {rating, registrationNo, microchipNo} = content;
  const worded = {
    ...content,
    ...content.settings,
    sex: sex && t(`common.sex.${sex}`),
    rating: rating && t('notes.stars', {count: rating}),
    registrationNo: registrationNo && format.code(registrationNo),
    microchipNo: microchipNo && format.code(microchipNo),
    camelId: camelId && nameOf(camelId),
    camelIds: camelIds && format.list(camelIds.map(nameOf)),
    raceId: raceId && races[raceId]?.name,
    date: date && format.date(date),
    distanceM: distanceM && format.metres(distanceM),
    language: language && t(`account.languageNames.${language}`),
    speedUnit: speedUnit && t(`units.${speedUnit}`),
  };

  const textOf = (value: string | number | boolean | null) =>
    typeof value === 'boolean'
      ? t(value ? 'edits.on' : 'edits.off')
      : embedIn(format.language, String(value ?? '')) || t('edits.nothing');

  const facts = FIELDS.flatMap<[string, string]>(field => {
    const value = worded[field];
    // In a new record a blank was never filled in. In an edit it was cleared.
    const isSkipped = !value && edit.kind.startsWith('create');
    return value === undefined || isSkipped
      ? []
      : [[t(`edits.fields.${field}`), textOf(value)]];
  });

  return <FactList facts={facts} />;
};

export default EditContent;
