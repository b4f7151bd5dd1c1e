import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import Pill from './Pill';

const UnsentPill = () => {
  const {t} = useTranslation();
  return <Pill tone="warning" icon={CloudUpload} text={t('common.unsent')} />;
};

export default UnsentPill;
