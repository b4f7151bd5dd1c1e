import type {TimeBasis} from '@midmar/core';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import type {CamelSearch} from '../../utils/useCamelSearch';
import CamelFilters from '../camels/CamelFilters';
import BasisSwitch from '../runs/BasisSwitch';
import Button from '../shared/Button';
import Sheet from '../shared/Sheet';

interface RankingFiltersProps {
  filters: CamelSearch['filters'];
  basis: TimeBasis;
  onBasis: (basis: TimeBasis) => void;
}

/** Says in one line who is ranked and by which time, and opens a sheet to change it. */
const RankingFilters = ({filters, basis, onBasis}: RankingFiltersProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const {ageClass, sex} = filters;
  const title = t('form.ranking.filters');
  const summary = format.facts(
    ageClass ? t(`common.ageClass.${ageClass}`) : t('camels.allAges'),
    sex && t(`common.sex.${sex}`),
    t(`results.basis.${basis}`),
  );
  const onClose = () => setOpen(false);

  return (
    <>
      <Button
        kind="outline"
        icon={SlidersHorizontal}
        title={summary}
        label={`${title}: ${summary}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={onClose}>
          <CamelFilters {...filters} withSex wrap />
          <BasisSwitch value={basis} onChange={onBasis} />
          <Button kind="outline" title={t('common.done')} onPress={onClose} />
        </Sheet>
      )}
    </>
  );
};

export default RankingFilters;
