import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import StableList, {
  type StableListHandle,
} from '../components/camels/StableList';
import Button from '../components/shared/Button';
import EmptyState from '../components/shared/EmptyState';
import IconButton from '../components/shared/IconButton';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import Unloaded from '../components/shared/Unloaded';
import {TAB_ICONS} from '../navigation/tabIcons';
import {useCamels} from '../redux/hooks';

const CamelsScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: camels, loading, failure, refetch, refreshing} = useCamels();
  const list = useRef<StableListHandle>(null);
  const hasCamels = camels.length > 0;

  const onAdd = () => {
    // Or the search could hide the new camel.
    list.current?.clearSearch();
    navigation.navigate('CamelForm', {});
  };

  return (
    <Screen
      icon={TAB_ICONS.Camels}
      title={t('common.tabs.Camels')}
      subtitle={
        hasCamels
          ? t('camels.inStable', {
              camels: t('common.camelCount', {count: camels.length}),
            })
          : undefined
      }
      actions={
        (hasCamels || failure) && (
          <>
            <IconButton
              icon={Trophy}
              color="white"
              label={t('form.ranking.title')}
              onPress={() => navigation.navigate('Ranking', {})}
            />
            <IconButton
              icon={Plus}
              color="white"
              size={28}
              label={t('camels.add')}
              onPress={onAdd}
            />
          </>
        )
      }>
      {hasCamels ? (
        <StableList
          ref={list}
          camels={camels}
          refreshing={refreshing}
          onRefresh={refetch}
        />
      ) : (
        <ScrollBody>
          <Unloaded loading={loading} failure={failure} onRetry={refetch}>
            <EmptyState
              icon={TAB_ICONS.Camels}
              title={t('camels.empty.title')}
              body={t('camels.empty.body')}>
              <Button icon={Plus} title={t('camels.add')} onPress={onAdd} />
            </EmptyState>
          </Unloaded>
        </ScrollBody>
      )}
    </Screen>
  );
};

export default CamelsScreen;
