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
import {View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import english from '../../locales/en/edits';
import type {Edit} from '../../models/edit';
import {useAppSelector} from '../../redux/hooks';
import {selectRacesById} from '../../redux/selectors';
import {useCamelNames} from '../../utils/useCamelWords';
import Txt from '../shared/Txt';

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
  const worded = {
    ...content,
    ...content.settings,
    sex: sex && t(`common.sex.${sex}`),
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
      : String(value ?? '') || t('edits.nothing');

  return FIELDS.map(field => {
    const value = worded[field];
    // In a new record a blank was never filled in. In an edit it was cleared.
    const isSkipped = !value && edit.kind.startsWith('create');
    return (
      value !== undefined &&
      !isSkipped && (
        <View key={field}>
          <Txt variant="caption" color="muted">
            {t(`edits.fields.${field}`)}
          </Txt>
          <Txt selectable>{textOf(value)}</Txt>
        </View>
      )
    );
  });
};

export default EditContent;
