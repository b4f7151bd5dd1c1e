import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {palette, radius, space} from '../../assets/theme';
import BareInput from './BareInput';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onFocus?: () => void;
}

const SearchField = ({label, value, onChange, onFocus}: SearchFieldProps) => {
  const {t} = useTranslation();
  return (
    <Row style={styles.frame}>
      <Icon icon={Search} color="muted" size={20} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="muted"
          size={20}
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  frame: {
    paddingStart: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.white,
  },
});

export default SearchField;
