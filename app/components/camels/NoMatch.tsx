import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import Button from '../shared/Button';
import EmptyState from '../shared/EmptyState';

interface NoMatchProps {
  onClear: () => void;
}

const NoMatch = ({onClear}: NoMatchProps) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('camels.noMatch.title')}
      body={t('camels.noMatch.body')}>
      <Button
        kind="outline"
        title={t('camels.noMatch.action')}
        onPress={onClear}
      />
    </EmptyState>
  );
};

export default NoMatch;
