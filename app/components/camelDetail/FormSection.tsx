import type {CamelForm} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Read} from '../../models/read';
import DistanceChips from '../ranking/DistanceChips';
import {shownDistance} from '../ranking/placings';
import Button from '../shared/Button';
import Notice from '../shared/Notice';
import SectionTitle from '../shared/SectionTitle';
import Unloaded from '../shared/Unloaded';
import DistanceFormCard from './DistanceFormCard';

interface FormSectionProps {
  form: Read<CamelForm | undefined>;
}

const FormSection = ({
  form: {data, loading, failure, refetch},
}: FormSectionProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [chosenM, setChosenM] = useState<number>();
  const distances = data?.distances ?? [];
  const shown = shownDistance(distances, chosenM);

  if (!shown) {
    return (
      <>
        <SectionTitle title={t('form.title')} />
        <Unloaded
          compact
          loading={loading}
          failure={data ? null : failure}
          onRetry={refetch}>
          <Notice icon={Timer} text={t('form.none')} />
        </Unloaded>
      </>
    );
  }
  const {distanceM} = shown;
  return (
    <>
      <SectionTitle title={t('form.title')}>
        <Button
          kind="quiet"
          icon={Trophy}
          title={t('form.ranking.title')}
          onPress={() => navigation.navigate('Ranking', {distanceM})}
        />
      </SectionTitle>
      <DistanceChips
        distances={distances}
        value={distanceM}
        onChange={setChosenM}
      />
      <DistanceFormCard form={shown} />
    </>
  );
};

export default FormSection;
