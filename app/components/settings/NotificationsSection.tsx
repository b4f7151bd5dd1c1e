import type {User, UserChanges} from '@midmar/core';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import {useTranslation} from 'react-i18next';
import {usePermission} from '../../utils/usePermission';
import Card from '../shared/Card';
import PermissionCard from '../shared/PermissionCard';
import SectionTitle from '../shared/SectionTitle';
import SwitchRow from '../shared/SwitchRow';
import Txt from '../shared/Txt';
import UnsentPreference from './UnsentPreference';

interface NotificationsSectionProps {
  user: User;
  onChange: (changes: UserChanges) => void;
}

const TOGGLES = [
  'notifyRoundStart',
  'notifyRoundEnd',
  'notifyLowBattery',
] as const;

const NotificationsSection = ({user, onChange}: NotificationsSectionProps) => {
  const {t} = useTranslation();
  const permission = usePermission('notifications');
  const state = permission.status === 'askable' ? 'ask' : 'off';
  return (
    <>
      <SectionTitle title={t('settings.notifications.title')}>
        <UnsentPreference names={TOGGLES} />
      </SectionTitle>
      <PermissionCard
        icon={state === 'ask' ? Bell : BellOff}
        title={t(`settings.notifications.${state}`)}
        reason={t(`settings.notifications.${state}Reason`)}
        permission={permission}
      />
      <Card>
        {TOGGLES.map(toggle => (
          <SwitchRow
            key={toggle}
            title={t(`settings.notifications.${toggle}`)}
            value={user[toggle]}
            onChange={on => onChange({[toggle]: on})}
          />
        ))}
        <Txt variant="detail" color="muted">
          {t('settings.notifications.reach')}
        </Txt>
      </Card>
    </>
  );
};

export default NotificationsSection;
