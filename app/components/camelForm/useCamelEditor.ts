import {
  birthYearProblem,
  camelProfileSchema,
  type Camel,
  type CamelProfile,
} from '@midmar/core';
import {useState} from 'react';
import {createCamel, updateCamel} from '../../redux/actions/camels';
import {useAppDispatch} from '../../redux/hooks';
import {changedFrom} from '../../redux/sync/editInput';
import {useSchemaForm} from '../../utils/useSchemaForm';
import {useServerNow} from '../../utils/useServerNow';
import {usePhotoChoice} from './usePhotoChoice';

const typedOf = (camel: Camel | undefined) => ({
  name: camel?.name ?? '',
  sex: camel?.sex ?? 'female',
  birthYear: String(camel?.birthYear ?? ''),
  breed: camel?.breed ?? '',
  registrationNo: camel?.registrationNo ?? '',
  microchipNo: camel?.microchipNo ?? '',
  ownerLabel: camel?.ownerLabel ?? '',
});

const profileSchemaAt = (now: number) =>
  camelProfileSchema.superRefine(({birthYear}, context) => {
    const maximum = birthYearProblem(birthYear, now)?.limit;
    if (maximum) {
      context.addIssue({
        code: 'too_big',
        origin: 'number',
        maximum,
        path: ['birthYear'],
      });
    }
  });

/** Sends only what the user changed, so that another phone's edit of another field survives. */
export const useCamelEditor = (
  camel: Camel | undefined,
  onSaved: () => void,
) => {
  const dispatch = useAppDispatch();
  const now = useServerNow(60_000);
  const photo = usePhotoChoice(camel);
  // If the photo cannot be stored, Save is tapped again and must not make a second camel.
  const [saved, setSaved] = useState<(CamelProfile & {id: string}) | undefined>(
    camel,
  );

  const {form, submit} = useSchemaForm(
    profileSchemaAt(now),
    typedOf(camel),
    async profile => {
      const id = await dispatch(
        saved
          ? updateCamel(saved.id, changedFrom(saved, profile))
          : createCamel(profile),
      );
      setSaved({...profile, id});
      await photo.saveTo(id);
      onSaved();
    },
  );

  return {
    form,
    photo,
    submit,
    isUnsaved: (form.formState.isDirty || photo.isChanged) && !submit.pending,
  };
};
