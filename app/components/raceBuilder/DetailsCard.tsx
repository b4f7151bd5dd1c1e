import {raceKindSchema, type raceDetailsSchema} from '@midmar/core';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {output} from 'zod';
import {useProblemText} from '../../utils/useSchemaForm';
import Card from '../shared/Card';
import FormField from '../shared/FormField';
import Segmented from '../shared/Segmented';
import DayField from './DayField';

export type RaceDetails = output<typeof raceDetailsSchema>;

interface DetailsCardProps {
  control: Control<RaceDetails, unknown, RaceDetails>;
}

const DetailsCard = ({control}: DetailsCardProps) => {
  const {t} = useTranslation();
  const date = useController({control, name: 'date'});
  const kind = useController({control, name: 'kind'});
  const problem = useProblemText(
    t('races.builder.date'),
    date.fieldState.error,
  );
  return (
    <Card>
      <Segmented
        label={t('races.builder.kind')}
        choices={raceKindSchema.options.map(value => ({
          value,
          label: t(`races.kinds.${value}`),
        }))}
        value={kind.field.value}
        onChange={kind.field.onChange}
      />
      <FormField
        control={control}
        name="name"
        label={t('races.builder.name')}
      />
      <FormField
        control={control}
        name="track"
        label={t('races.builder.track')}
      />
      <DayField
        day={date.field.value}
        error={problem}
        onChange={date.field.onChange}
      />
    </Card>
  );
};

export default DetailsCard;
