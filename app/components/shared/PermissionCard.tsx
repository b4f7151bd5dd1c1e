import type {LucideIcon} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, space, tones} from '../../assets/theme';
import {useServices} from '../../context/ServicesContext';
import type {PermissionState} from '../../utils/usePermission';
import Button from './Button';
import ListRow from './ListRow';

interface PermissionCardProps {
  icon: LucideIcon;
  title: string;
  /** What the app needs it for. */
  reason: string;
  permission: PermissionState;
}

/** Explains a permission that is missing, with the way to grant it. */
const PermissionCard = ({
  icon,
  title,
  reason,
  permission: {status, request},
}: PermissionCardProps) => {
  const {t} = useTranslation();
  const {permissions} = useServices();

  if (status === null || status === 'granted') {
    return null;
  }
  const askable = status === 'askable';
  const {ground} = tones[askable ? 'good' : 'warning'];
  return (
    <View style={[styles.card, {backgroundColor: ground}]}>
      <ListRow icon={icon} title={title} detail={reason} />
      <Button
        kind="outline"
        title={t(`common.permission.${askable ? 'allow' : 'openSettings'}`)}
        onPress={() => void (askable ? request() : permissions.openSettings())}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
  },
});

export default PermissionCard;
