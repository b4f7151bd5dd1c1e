import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import IconButton from '../shared/IconButton';
import LaneBadge from '../shared/LaneBadge';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import type {Runner} from './runners';
import SignalPill from './SignalPill';
import {gapOf} from './wording';

interface CamelSwitcherProps {
  runner: Runner;
  fieldSize: number;
  /** The phone hears nothing, so it cannot vouch for the tracker. */
  cutOff: boolean;
  onSwitch: (lane: number) => void;
}

const SHORT_NAME = 12;

/** Steps through the field by lane, which does not change under the driver's thumb as places do. */
const CamelSwitcher = ({
  runner,
  fieldSize,
  cutOff,
  onSwitch,
}: CamelSwitcherProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {name, lane, place, lat, finishS, signalLost} = runner;
  const arrow = (step: -1 | 1) =>
    fieldSize > 1 && (
      <IconButton
        directional
        size={40}
        icon={step > 0 ? ChevronRight : ChevronLeft}
        label={t(step > 0 ? 'results.next' : 'results.previous')}
        onPress={() => onSwitch((lane + step + fieldSize) % fieldSize)}
      />
    );
  return (
    <View>
      <Row gap="xs">
        {arrow(-1)}
        <Row style={[styles.centred, styles.camel]}>
          <LaneBadge lane={lane} label={place} size={36} />
          <Txt
            variant={name.length > SHORT_NAME ? 'heading' : 'figure'}
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.name}>
            {name}
          </Txt>
        </Row>
        {arrow(1)}
      </Row>
      <Row wrap style={styles.centred}>
        {fieldSize > 1 && (
          <Txt weight="semiBold" color="muted" maxFontSizeMultiplier={1.2}>
            {format.facts(
              t('results.place', {place, field: fieldSize}),
              !signalLost && gapOf(runner, t, format),
            )}
          </Txt>
        )}
        {signalLost && <SignalPill state="signalLost" />}
        {!signalLost && !cutOff && finishS === null && (
          <SignalPill state={lat === null ? 'noFixYet' : 'signalGood'} />
        )}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  centred: {justifyContent: 'center'},
  camel: {flex: 1},
  // A line made for digits would cut the dots under Arabic letters.
  name: {flexShrink: 1, lineHeight: 48},
});

export default CamelSwitcher;
