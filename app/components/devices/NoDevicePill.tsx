import {useTranslation} from 'react-i18next';
import Pill from '../shared/Pill';

const NoDevicePill = () => {
  const {t} = useTranslation();
  return <Pill text={t('devices.none')} />;
};

export default NoDevicePill;
