import {useTranslation} from 'react-i18next';
import type {CamelSearch} from '../../utils/useCamelSearch';
import Chips from '../shared/Chips';
import Segmented from '../shared/Segmented';
import {useSexChoices} from './useSexChoices';

interface CamelFiltersProps {
  search: CamelSearch;
  withSex?: boolean;
}

/** A chip for each age class that the camels have, and optionally a choice of sex. */
const CamelFilters = ({search, withSex}: CamelFiltersProps) => {
  const {t} = useTranslation();
  const sexes = useSexChoices();
  return (
    <>
      {search.ageClasses.length > 0 && (
        <Chips
          label={t('camels.ageClass')}
          choices={[
            {value: null, label: t('camels.allAges')},
            ...search.ageClasses.map(value => ({
              value,
              label: t(`common.ageClass.${value}`),
            })),
          ]}
          value={search.ageClass}
          onChange={ageClass => search.narrow({ageClass})}
        />
      )}
      {withSex && (
        <Segmented
          label={t('edits.fields.sex')}
          choices={[{value: null, label: t('common.all')}, ...sexes]}
          value={search.sex}
          onChange={sex => search.narrow({sex})}
        />
      )}
    </>
  );
};

export default CamelFilters;
