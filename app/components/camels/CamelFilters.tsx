import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {CamelSearch} from '../../utils/useCamelSearch';
import Chips from '../shared/Chips';
import Segmented from '../shared/Segmented';
import {useSexChoices} from './useSexChoices';

type CamelFiltersProps = CamelSearch['filters'] & {
  withSex?: boolean;
  wrap?: boolean;
};

/** A chip for each age class that the camels have, and optionally a choice of sex. */
const CamelFilters = ({
  ageClasses,
  ageClass,
  sex,
  onChange,
  withSex,
  wrap,
}: CamelFiltersProps) => {
  const {t} = useTranslation();
  const sexes = useSexChoices();
  return (
    <>
      {ageClasses.length > 0 && (
        <Chips
          label={t('camels.ageClass')}
          choices={[
            {value: null, label: t('camels.allAges')},
            ...ageClasses.map(value => ({
              value,
              label: t(`common.ageClass.${value}`),
            })),
          ]}
          wrap={wrap}
          value={ageClass}
          onChange={value => onChange({ageClass: value})}
        />
      )}
      {withSex && (
        <Segmented
          label={t('edits.fields.sex')}
          choices={[{value: null, label: t('common.all')}, ...sexes]}
          value={sex}
          onChange={value => onChange({sex: value})}
        />
      )}
    </>
  );
};

export default memo(CamelFilters);
