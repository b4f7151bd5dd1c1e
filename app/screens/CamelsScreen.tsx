import type {Camel} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import type {ListRenderItem} from 'react-native';
import CamelRow from '../components/camels/CamelRow';
import SearchableCamels from '../components/camels/SearchableCamels';
import Button from '../components/shared/Button';
import EmptyState from '../components/shared/EmptyState';
import IconButton from '../components/shared/IconButton';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import Unloaded from '../components/shared/Unloaded';
import {TAB_ICONS} from '../navigation/tabIcons';
import {useCamels} from '../redux/hooks';
import {useCamelSearch} from '../utils/useCamelSearch';

const renderCamel: ListRenderItem<Camel> = ({item}) => (
  <CamelRow camel={item} />
);

const CamelsScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: camels, loading, failure, refetch, refreshing} = useCamels();
  const search = useCamelSearch(camels);
  const hasCamels = camels.length > 0;

  const onAdd = () => {
    // Or the search could hide the new camel.
    search.clear();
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
        <SearchableCamels
          search={search}
          renderItem={renderCamel}
          refreshing={refreshing}
          onRefresh={refetch}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title={t('camels.noMatch.title')}
              body={t('camels.noMatch.body')}>
              <Button
                kind="outline"
                title={t('camels.noMatch.action')}
                onPress={search.clear}
              />
            </EmptyState>
          }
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
