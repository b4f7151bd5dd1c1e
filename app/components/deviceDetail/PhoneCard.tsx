import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {renewPhoneSecret} from '../../redux/actions/devices';
import {useAppDispatch} from '../../redux/hooks';
import Button from '../shared/Button';
import Card from '../shared/Card';
import ConfirmSheet from '../shared/ConfirmSheet';
import ListRow from '../shared/ListRow';

interface PhoneCardProps {
  deviceId: string;
}

const PhoneCard = ({deviceId}: PhoneCardProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);

  const onRenew = async () => {
    const {secret} = await dispatch(renewPhoneSecret(deviceId));
    navigation.navigate('PhoneSetup', {deviceId, secret});
  };

  return (
    <Card>
      <ListRow
        title={t('devices.phone.app')}
        detail={t('devices.phone.about')}
      />
      <Button
        kind="outline"
        icon={KeyRound}
        title={t('devices.phone.renew')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('devices.phone.renewTitle')}
          body={t('devices.phone.renewBody')}
          confirmTitle={t('devices.phone.renewConfirm')}
          onConfirm={onRenew}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
};

export default PhoneCard;
