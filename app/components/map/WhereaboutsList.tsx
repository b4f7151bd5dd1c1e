import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PermissionState} from '../../utils/usePermission';
import Button from '../shared/Button';
import ListBody from '../shared/ListBody';
import ListRow from '../shared/ListRow';
import LocationAccess from './LocationAccess';
import type {Whereabouts} from './whereabouts';
import WhereaboutsRow from './WhereaboutsRow';

interface WhereaboutsListProps {
  whereabouts: Whereabouts[];
  permission: PermissionState;
  onChoose: (camelId: string) => void;
  /** Given while the list holds only the camels of one marker. */
  onShowAll?: () => void;
}

const WhereaboutsList = ({
  whereabouts,
  permission,
  onChoose,
  onShowAll,
}: WhereaboutsListProps) => {
  const {t} = useTranslation();
  const camels = t('common.camelCount', {count: whereabouts.length});
  return (
    <ListBody
      // A different set of camels starts at its top.
      key={whereabouts.length}
      data={whereabouts}
      keyExtractor={({camel}) => camel.id}
      renderItem={({item}) => (
        <WhereaboutsRow
          whereabouts={item}
          onPress={() => onChoose(item.camel.id)}
        />
      )}
      ListHeaderComponent={
        onShowAll && (
          <ListRow title={t('map.here', {camels})}>
            <Button kind="quiet" title={t('map.showAll')} onPress={onShowAll} />
          </ListRow>
        )
      }
      ListFooterComponent={<LocationAccess permission={permission} />}
      contentContainerStyle={styles.list}
    />
  );
};

const styles = StyleSheet.create({
  list: {paddingTop: 0},
});

export default WhereaboutsList;
