import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {palette, space} from '../../assets/theme';
import {useDevices} from '../../redux/hooks';
import {useCamelNames} from '../../utils/useCamelWords';
import {DEVICE_POLL_MS} from '../devices/condition';
import DeviceSwapSheet from '../devices/DeviceSwapSheet';
import ReadinessPill from '../devices/ReadinessPill';
import Icon from '../shared/Icon';
import IconButton from '../shared/IconButton';
import Row from '../shared/Row';
import Touchable from '../shared/Touchable';
import Txt from '../shared/Txt';

interface ReadinessRowsProps {
  camelIds: string[];
  onRemove?: (camelId: string) => void;
}

/** A round's camels with their readiness, kept fresh. Tapping one swaps its device. */
const ReadinessRows = ({camelIds, onRemove}: ReadinessRowsProps) => {
  const {t} = useTranslation();
  const nameOf = useCamelNames();
  const [swappingId, setSwappingId] = useState<string>();
  useDevices({pollMs: DEVICE_POLL_MS});

  return (
    <View>
      {camelIds.map(camelId => (
        <View key={camelId} style={styles.line}>
          <Touchable
            onPress={() => setSwappingId(camelId)}
            style={styles.camel}>
            <Row spread wrap style={styles.readiness}>
              <Txt weight="semiBold">{nameOf(camelId)}</Txt>
              <ReadinessPill camelId={camelId} />
            </Row>
            <Icon icon={ArrowLeftRight} color="muted" size={16} />
          </Touchable>
          {onRemove && (
            <View style={styles.remove}>
              <IconButton
                icon={X}
                color="muted"
                size={20}
                label={t('races.lineUp.remove', {name: nameOf(camelId)})}
                onPress={() => onRemove(camelId)}
              />
            </View>
          )}
        </View>
      ))}
      {swappingId && (
        <DeviceSwapSheet
          camelId={swappingId}
          onClose={() => setSwappingId(undefined)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  camel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  readiness: {flex: 1},
  remove: {marginEnd: -space.md},
});

export default ReadinessRows;
