import {ageClassOf, camelProfileSchema, type CamelProfile} from '@midmar/core';
import {useController, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {input} from 'zod';
import {useThisYear} from '../../utils/useCamelWords';
import {nextKeyTo} from '../../utils/useSchemaForm';
import {useSexChoices} from '../camels/useSexChoices';
import Card from '../shared/Card';
import FormField from '../shared/FormField';
import SectionTitle from '../shared/SectionTitle';
import Segmented from '../shared/Segmented';
import Txt from '../shared/Txt';

type Typed = input<typeof camelProfileSchema>;

interface ProfileFieldsProps {
  form: UseFormReturn<Typed, unknown, CamelProfile>;
}

const AS_CODE = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  leftToRight: true,
} as const;

const ProfileFields = ({form}: ProfileFieldsProps) => {
  const {control} = form;
  const {t} = useTranslation();
  const thisYear = useThisYear();
  const sexes = useSexChoices();
  const {
    field: {value: sex, onChange: onSex},
  } = useController({control, name: 'sex'});
  const {data: birthYear} = camelProfileSchema.shape.birthYear.safeParse(
    useWatch({control, name: 'birthYear'}),
  );
  const ageClass = ageClassOf({birthYear, sex}, thisYear);

  const field = (name: keyof Typed, next?: keyof Typed) => ({
    control,
    name,
    label: t(`edits.fields.${name}`),
    ...(next && nextKeyTo(form, next)),
  });

  return (
    <>
      <Card>
        <FormField
          {...field('name', 'birthYear')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Segmented
          label={t('edits.fields.sex')}
          choices={sexes}
          value={sex}
          onChange={onSex}
        />
        <FormField
          {...field('birthYear', 'breed')}
          inputMode="numeric"
          hint={
            ageClass
              ? t('camels.form.classIs', {
                  ageClass: t(`common.ageClass.${ageClass}`),
                })
              : t(
                  birthYear === thisYear
                    ? 'camels.form.tooYoung'
                    : 'camels.form.classFollows',
                )
          }
        />
      </Card>
      <SectionTitle title={t('camels.form.identity')}>
        <Txt variant="detail" color="muted">
          {t('camels.form.optional')}
        </Txt>
      </SectionTitle>
      <Card>
        <FormField {...field('breed', 'registrationNo')} />
        <FormField {...field('registrationNo', 'microchipNo')} {...AS_CODE} />
        <FormField {...field('microchipNo', 'ownerLabel')} {...AS_CODE} />
        <FormField {...field('ownerLabel')} autoCapitalize="words" />
      </Card>
    </>
  );
};

export default ProfileFields;
