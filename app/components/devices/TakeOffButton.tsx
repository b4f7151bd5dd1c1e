import Unlink from 'lucide-react-native/icons/unlink';
import {useTranslation} from 'react-i18next';
import Button from '../shared/Button';

interface TakeOffButtonProps {
  onPress: () => void;
}

const TakeOffButton = ({onPress}: TakeOffButtonProps) => {
  const {t} = useTranslation();
  return (
    <Button
      kind="outline"
      icon={Unlink}
      title={t('devices.swap.takeOff')}
      onPress={onPress}
    />
  );
};

export default TakeOffButton;
