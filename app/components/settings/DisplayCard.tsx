import {
  languageSchema,
  speedUnitSchema,
  type Language,
  type SpeedUnit,
  type User,
} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import Card from '../shared/Card';
import Row from '../shared/Row';
import Segmented from '../shared/Segmented';
import Txt from '../shared/Txt';
import UnsentPreference from './UnsentPreference';

interface DisplayCardProps {
  user: User;
  onLanguage: (language: Language) => void;
  onSpeedUnit: (speedUnit: SpeedUnit) => void;
}

const DisplayCard = ({user, onLanguage, onSpeedUnit}: DisplayCardProps) => {
  const {t} = useTranslation();
  return (
    <Card>
      <Row spread wrap>
        <Txt weight="semiBold">{t('settings.language')}</Txt>
        <UnsentPreference names={['language']} />
      </Row>
      <Segmented
        label={t('settings.language')}
        choices={languageSchema.options.map(value => ({
          value,
          label: t(`account.languageNames.${value}`),
        }))}
        value={user.language}
        onChange={onLanguage}
      />
      <Row spread wrap>
        <Txt weight="semiBold">{t('settings.speedUnit')}</Txt>
        <UnsentPreference names={['speedUnit']} />
      </Row>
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
