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
  const origin = format.facts(
    camel.birthYear !== null &&
      t('camels.detail.born', {year: camel.birthYear}),
    camel.breed,
  );
  const {registrationNo, microchipNo, ownerLabel, averageRating} = camel;
  const identity = [
    registrationNo &&
      t('camels.detail.registrationNo', {value: format.code(registrationNo)}),
    microchipNo &&
      t('camels.detail.microchipNo', {value: format.code(microchipNo)}),
    ownerLabel && t('camels.detail.ownerLabel', {value: ownerLabel}),
  ]
    .filter(Boolean)
    .join('\n');
  const papers = identity !== '' && (
    <Txt selectable variant="detail" color="muted">
      {identity}
    </Txt>
  );

  return (
    <Card>
      <Row gap="lg">
        <Thumbnail uri={photoUri} name={camel.name} size={cramped ? 88 : 112} />
        <View style={styles.words}>
          <Txt variant="heading">{useCamelClass(camel)}</Txt>
          {origin !== '' && <Txt variant="detail">{origin}</Txt>}
          {!cramped && papers}
          <Row>
            <UnsentMark id={camel.id} />
          </Row>
        </View>
      </Row>
      {cramped && papers}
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
