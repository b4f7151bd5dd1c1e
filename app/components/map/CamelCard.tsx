import {useNavigation} from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../shared/Button';
import CamelThumbnail from '../shared/CamelThumbnail';
import Notice from '../shared/Notice';
import Row from '../shared/Row';
import Sheet from '../shared/Sheet';
import FixAge from './FixAge';
import RouteDetails from './RouteDetails';
import type {OwnPosition} from './useOwnPosition';
import type {Whereabouts} from './whereabouts';

interface CamelCardProps {
  whereabouts: Whereabouts;
  own: OwnPosition;
  routing: boolean;
  onRoute: () => void;
  onClose: () => void;
}

const CamelCard = ({
  whereabouts: {camel, fix, distanceM},
  own,
  routing,
  onRoute,
  onClose,
}: CamelCardProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Sheet seeThrough title={camel.name} onClose={onClose}>
      <Row gap="md">
        <CamelThumbnail camel={camel} />
        <View style={styles.age}>
          <FixAge fix={fix} />
        </View>
        <Button
          kind="quiet"
          title={t('map.openCamel')}
          onPress={() =>
            navigation.navigate('CamelDetail', {camelId: camel.id})
          }
        />
      </Row>
      {!fix && <Notice text={t('map.noPositionBody')} />}
      {fix &&
        (routing ? (
          <RouteDetails distanceM={distanceM} own={own} />
        ) : (
          <Button
            icon={Route}
            title={t('map.route.action')}
            onPress={onRoute}
          />
        ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  age: {flex: 1},
});

export default CamelCard;
