import type {Camel, CamelForm} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import {useCamelPhoto} from '../../redux/hooks';
import {useCamelClass} from '../../utils/useCamelWords';
import {useIsCramped} from '../../utils/useIsCramped';
import {useServerNow} from '../../utils/useServerNow';
import Card from '../shared/Card';
import Row from '../shared/Row';
import Thumbnail from '../shared/Thumbnail';
import Txt from '../shared/Txt';
import UnsentMark from '../shared/UnsentMark';
import FigureStrip from './FigureStrip';

interface ProfileCardProps {
  camel: Camel;
  form: CamelForm | undefined;
}

const ProfileCard = ({camel, form}: ProfileCardProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useServerNow(60_000);
  const cramped = useIsCramped();
  const photoUri = useCamelPhoto(camel.id, 'full');
  const camelClass = useCamelClass(camel);
  const {birthYear, breed, averageRating} = camel;

  return (
    <Card>
      <Row gap="lg">
        <Thumbnail uri={photoUri} name={camel.name} size={cramped ? 72 : 96} />
        <View style={styles.words}>
          <Txt variant="heading">{camelClass}</Txt>
          {birthYear !== null && (
            <Txt variant="detail" color="muted">
              {t('camels.detail.born', {year: birthYear})}
            </Txt>
          )}
          {breed !== null && (
            <Txt variant="detail" color="muted">
              {breed}
            </Txt>
          )}
          <Row>
            <UnsentMark id={camel.id} />
          </Row>
        </View>
      </Row>
      <FigureStrip
        figures={[
          {
            label: t('camels.detail.averageRating'),
            value: averageRating ? format.tenths(averageRating) : null,
          },
          {
            label: t('camels.detail.topSpeed'),
            value: form?.topSpeedMs ? format.speed(form.topSpeedMs) : null,
          },
          {
            label: t('camels.detail.lastRun'),
            value: form?.lastRunAt && format.daysSince(form.lastRunAt, now),
          },
        ]}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  words: {flex: 1},
});

export default ProfileCard;
