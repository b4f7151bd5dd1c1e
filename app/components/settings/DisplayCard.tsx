import {
  languageSchema,
  speedUnitSchema,
  type Language,
  type SpeedUnit,
  type User,
} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import Card from '../shared/Card';
import Segmented from '../shared/Segmented';
import Txt from '../shared/Txt';

interface DisplayCardProps {
  user: User;
  onLanguage: (language: Language) => void;
  onSpeedUnit: (speedUnit: SpeedUnit) => void;
}

const DisplayCard = ({user, onLanguage, onSpeedUnit}: DisplayCardProps) => {
  const {t} = useTranslation();
  return (
    <Card>
      <Txt weight="semiBold">{t('settings.language')}</Txt>
      <Segmented
        label={t('settings.language')}
        choices={languageSchema.options.map(value => ({
          value,
          label: t(`account.languageNames.${value}`),
        }))}
        value={user.language}
        onChange={onLanguage}
      />
      <Txt weight="semiBold">{t('settings.speedUnit')}</Txt>
      <Segmented
        label={t('settings.speedUnit')}
        choices={speedUnitSchema.options.map(value => ({
          value,
          label: t(`units.${value}`),
        }))}
        value={user.speedUnit}
        onChange={onSpeedUnit}
      />
    </Card>
  );
};

export default DisplayCard;
