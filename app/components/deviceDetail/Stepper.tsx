import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import IconButton from '../shared/IconButton';
import ListRow from '../shared/ListRow';
import Row from '../shared/Row';
import Txt from '../shared/Txt';

interface StepperProps {
  title: string;
  detail?: string;
  value: number;
  /** The value as it is written. */
  text: string;
  /** Rising. The value need not be one of them. */
  steps: number[];
  onChange: (value: number) => void;
}

const Stepper = ({
  title,
  detail,
  value,
  text,
  steps,
  onChange,
}: StepperProps) => {
  const {t} = useTranslation();
  const lower = steps.filter(step => step < value).at(-1) ?? value;
  const higher = steps.find(step => step > value) ?? value;
  return (
    <Row wrap style={styles.line}>
      <View style={styles.words}>
        <ListRow title={title} detail={detail} />
      </View>
      <Row gap="xs">
        <IconButton
          icon={CircleMinus}
          size={32}
          label={t('devices.settings.lower', {setting: title})}
          disabled={lower === value}
          onPress={() => onChange(lower)}
        />
        <Txt variant="heading" centered aria-live="polite" style={styles.value}>
          {text}
        </Txt>
        <IconButton
          icon={CirclePlus}
          size={32}
          label={t('devices.settings.raise', {setting: title})}
          disabled={higher === value}
          onPress={() => onChange(higher)}
        />
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  line: {justifyContent: 'flex-end', marginEnd: -space.sm},
  words: {flexGrow: 1, flexBasis: 130},
  value: {minWidth: 44},
});

export default Stepper;
