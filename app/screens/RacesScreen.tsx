import {raceKindSchema, type RaceKind} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../assets/theme';
import LiveRoundBar from '../components/races/LiveRoundBar';
import RaceCard from '../components/races/RaceCard';
import Button from '../components/shared/Button';
import EmptyState from '../components/shared/EmptyState';
import IconButton from '../components/shared/IconButton';
import ListBody from '../components/shared/ListBody';
import Screen from '../components/shared/Screen';
import Segmented from '../components/shared/Segmented';
import Spinner from '../components/shared/Spinner';
import Unloaded from '../components/shared/Unloaded';
import {TAB_ICONS} from '../navigation/tabIcons';
import {useRaces} from '../redux/hooks';

const RacesScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [kind, setKind] = useState<RaceKind>();
  const races = useRaces(kind);
  const onAdd = () => navigation.navigate('RaceBuilder', {kind});

  const controls = (
    <View style={styles.controls}>
      <Button
        kind={races.data.length > 0 ? 'primary' : 'outline'}
        icon={Zap}
        title={t('training.quickRun.title')}
        onPress={() => navigation.navigate('QuickRun', {})}
      />
      {(kind || races.data.length > 0) && (
        <Segmented
          label={t('races.filter')}
          choices={[undefined, ...raceKindSchema.options].map(value => ({
            value,
            label: t(value ? `races.kinds.${value}` : 'common.all'),
          }))}
          value={kind}
          onChange={setKind}
        />
      )}
    </View>
  );

  return (
    <Screen
      icon={TAB_ICONS.Races}
      title={t('common.tabs.Races')}
      subtitle={t('races.subtitle')}
      actions={
        <IconButton
          icon={Plus}
          color="white"
          size={28}
          label={t('races.add')}
          onPress={onAdd}
        />
      }>
      <LiveRoundBar />
      <ListBody
        data={races.data}
        keyExtractor={race => race.id}
        renderItem={({item}) => <RaceCard race={item} />}
        refreshing={races.refreshing}
        onRefresh={races.refetch}
        onEndReached={races.loadMore}
        ListHeaderComponent={controls}
        ListFooterComponent={races.loadingMore ? <Spinner /> : null}
        ListEmptyComponent={
          <Unloaded
            loading={races.loading}
            failure={races.failure}
            onRetry={races.refetch}>
            <EmptyState
              icon={TAB_ICONS.Races}
              title={t(`races.empty.${kind ?? 'race'}`)}
              body={t(`races.empty.${kind ?? 'race'}Body`)}>
              <Button icon={Plus} title={t('common.add')} onPress={onAdd} />
            </EmptyState>
          </Unloaded>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: {gap: space.md},
});

export default RacesScreen;
