import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {palette, type ColorName} from '../../assets/theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

const Spinner = ({color = 'teal', size = 'small'}: SpinnerProps) => {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={palette[color]}
      size={size}
    />
  );
};

export default Spinner;
