import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import RunPills from '../runs/RunPills';
import IconButton from '../shared/IconButton';
import LaneBadge from '../shared/LaneBadge';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import Unloaded from '../shared/Unloaded';
import type {Slot} from './useSlots';

interface SlotRowProps {
  slot: Slot;
  onRemove: () => void;
}

const ORIGIN = {
  variant: 'caption',
  color: 'muted',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
} as const;

const SlotRow = ({slot: {run, read, ...slot}, onRemove}: SlotRowProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Row role="listitem" gap="md" style={styles.row}>
      <LaneBadge lane={slot.lane} label={slot.letter} />
      <View style={styles.words}>
        <Row wrap>
          <Txt weight="bold" numberOfLines={2} style={styles.name}>
            {slot.camelName}
          </Txt>
          {run && <RunPills run={run} />}
        </Row>
        {run ? (
          <>
            <Txt {...ORIGIN}>
              {format.facts(
                format.roundDistance(run.roundDistanceM),
                run.roundName,
              )}
            </Txt>
            <Txt {...ORIGIN}>
              {format.facts(
                format.date(run.startedAt),
                format.time(run.startedAt),
              )}
            </Txt>
          </>
        ) : (
          <Unloaded
            compact
            loading={read.loading}
            failure={read.failure}
            onRetry={read.refetch}>
            <Txt variant="detail" color="muted">
              {t('common.gone.title')}
            </Txt>
          </Unloaded>
        )}
      </View>
      <IconButton
        icon={X}
        color="muted"
        size={20}
        label={t('compare.remove', {name: slot.name})}
        onPress={onRemove}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {marginEnd: -space.md, paddingVertical: space.xs},
  words: {flex: 1},
  name: {flexShrink: 1},
});

export default SlotRow;
