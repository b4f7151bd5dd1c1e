import {useNavigation} from '@react-navigation/native';
import {userChangesSchema, type User} from '@midmar/core';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {updatePreferences} from '../../redux/actions/account';
import {signOut} from '../../redux/actions/session';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectRefusedEdits, selectUnsentCount} from '../../redux/selectors';
import Card from '../shared/Card';
import ConfirmSheet from '../shared/ConfirmSheet';
import FieldSheet from '../shared/FieldSheet';
import ListRow from '../shared/ListRow';
import Pill from '../shared/Pill';
import SectionTitle from '../shared/SectionTitle';
import UnsentPreference from './UnsentPreference';

interface AccountSectionProps {
  user: User;
}

const AccountSection = ({user}: AccountSectionProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'rename' | 'signOut' | null>(null);
  const unsent = useAppSelector(
    state => selectUnsentCount(state) + selectRefusedEdits(state).length,
  );
  const onClose = () => setSheet(null);

  return (
    <>
      <SectionTitle title={t('settings.account')}>
        <UnsentPreference names={['displayName']} />
      </SectionTitle>
      <Card>
        <ListRow
          icon={UserRound}
          title={t('account.displayName')}
          detail={user.displayName}
          onPress={() => setSheet('rename')}
        />
        <ListRow
          icon={KeyRound}
          title={t('account.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        {unsent > 0 && (
          <ListRow
            icon={CloudUpload}
            title={t('edits.title')}
            onPress={() => navigation.navigate('UnsentEdits')}>
            <Pill tone="warning" text={String(unsent)} />
          </ListRow>
        )}
        <ListRow
          icon={LifeBuoy}
          title={t('account.support.title')}
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          icon={LogOut}
          directional
          title={t('settings.signOut.action')}
          onPress={() => setSheet('signOut')}
        />
        <ListRow
          danger
          icon={Trash}
          title={t('account.erase.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      {sheet === 'rename' && (
        <FieldSheet
          title={t('account.rename')}
          label={t('account.displayName')}
          value={user.displayName}
          schema={userChangesSchema.shape.displayName.unwrap()}
          onSave={displayName => dispatch(updatePreferences({displayName}))}
          onClose={onClose}
        />
      )}
      {sheet === 'signOut' && (
        <ConfirmSheet
          danger={unsent > 0}
          title={t('settings.signOut.title')}
          body={
            unsent > 0
              ? t('settings.signOut.losing', {count: unsent})
              : t('settings.signOut.body')
          }
          confirmTitle={t(
            unsent > 0 ? 'settings.signOut.anyway' : 'settings.signOut.action',
          )}
          onConfirm={() => dispatch(signOut())}
          onClose={onClose}
        />
      )}
    </>
  );
};

export default AccountSection;
