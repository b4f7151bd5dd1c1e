import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {tones} from '../../assets/theme';
import {useAppSelector} from '../../redux/hooks';
import {
  selectIsOffline,
  selectRefusedEdits,
  selectUnsentCount,
} from '../../redux/selectors';
import Banner from './Banner';
import Touchable from './Touchable';

/** Says that the phone is offline, and that the server has refused edits. */
const SyncBanners = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const offline = useAppSelector(selectIsOffline);
  const unsent = useAppSelector(selectUnsentCount);
  const refused = useAppSelector(state => selectRefusedEdits(state).length);
  return (
    <>
      {offline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          text={
            unsent > 0
              ? t('common.offlineWithUnsent', {count: unsent})
              : t('common.offline')
          }
        />
      )}
      {refused > 0 && (
        <Touchable
          aria-label={t('common.refusedEdits', {count: refused})}
          onPress={() => navigation.navigate('UnsentEdits')}
          style={styles.refused}>
          <Banner
            tone="danger"
            icon={CircleAlert}
            text={t('common.refusedEdits', {count: refused})}
          />
        </Touchable>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  refused: {justifyContent: 'center', backgroundColor: tones.danger.ground},
});

export default SyncBanners;
