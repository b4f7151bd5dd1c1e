import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import Card from '../shared/Card';
import ListRow from '../shared/ListRow';

const NoRoundsCard = () => {
  const {t} = useTranslation();
  return (
    <Card>
      <ListRow
        icon={Flag}
        title={t('races.page.noRounds')}
        detail={t('races.page.noRoundsBody')}
      />
    </Card>
  );
};

export default NoRoundsCard;
