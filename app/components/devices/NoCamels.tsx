import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Read} from '../../models/read';
import {TAB_ICONS} from '../../navigation/tabIcons';
import Button from '../shared/Button';
import EmptyState from '../shared/EmptyState';
import ScrollBody from '../shared/ScrollBody';
import Unloaded from '../shared/Unloaded';

interface NoCamelsProps {
  camels: Read<unknown>;
}

/** Stands where a camel would be picked, while there is none to pick. */
const NoCamels = ({camels: {loading, failure, refetch}}: NoCamelsProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <Unloaded loading={loading} failure={failure} onRetry={refetch}>
        <EmptyState icon={TAB_ICONS.Camels} title={t('camels.empty.title')}>
          <Button
            title={t('camels.add')}
            onPress={() => navigation.navigate('CamelForm', {})}
          />
        </EmptyState>
      </Unloaded>
    </ScrollBody>
  );
};

export default NoCamels;
