import {timeBasisSchema, type TimeBasis} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import Segmented from '../shared/Segmented';

interface BasisSwitchProps {
  value: TimeBasis;
  onChange: (basis: TimeBasis) => void;
}

const BasisSwitch = ({value, onChange}: BasisSwitchProps) => {
  const {t} = useTranslation();
  return (
    <Segmented
      label={t('results.whichTime')}
      choices={timeBasisSchema.options.map(basis => ({
        value: basis,
        label: t(`results.basis.${basis}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
};

export default BasisSwitch;
