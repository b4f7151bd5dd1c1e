import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import type {PermissionState} from '../../utils/usePermission';
import PermissionCard from '../shared/PermissionCard';

interface LocationAccessProps {
  permission: PermissionState;
}

const LocationAccess = ({permission}: LocationAccessProps) => {
  const {t} = useTranslation();
  return (
    <PermissionCard
      icon={MapPinOff}
      title={t('map.access.title')}
      reason={t('map.access.reason')}
      permission={permission}
    />
  );
};

export default LocationAccess;
