import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../shared/Button';
import CamelThumbnail from '../shared/CamelThumbnail';
import Icon from '../shared/Icon';
import Notice from '../shared/Notice';
import Row from '../shared/Row';
import Sheet from '../shared/Sheet';
import Touchable from '../shared/Touchable';
import Txt from '../shared/Txt';
import FixAge from './FixAge';
import RouteDetails from './RouteDetails';
import type {OwnPosition} from './useOwnPosition';
import type {Whereabouts} from './whereabouts';

interface CamelCardProps {
  whereabouts: Whereabouts;
  own: OwnPosition;
  routing: boolean;
  onRoute: () => void;
  onHeight: (heightDp: number) => void;
  onClose: () => void;
}

const CamelCard = ({
  whereabouts: {camel, fix, distanceM},
  own,
  routing,
  onRoute,
  onHeight,
  onClose,
}: CamelCardProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Sheet seeThrough title={camel.name} onHeight={onHeight} onClose={onClose}>
      <Touchable
        onPress={() => navigation.navigate('CamelDetail', {camelId: camel.id})}>
        <Row gap="md">
          <CamelThumbnail camel={camel} />
          <View style={styles.age}>
            <FixAge fix={fix} />
            <Txt variant="detail" weight="semiBold" color="teal">
              {t('map.openCamel')}
            </Txt>
          </View>
          <Icon icon={ChevronRight} color="muted" size={20} directional />
        </Row>
      </Touchable>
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
