import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {shownDistance} from '../components/ranking/placings';
import RankingBoard from '../components/ranking/RankingBoard';
import Button from '../components/shared/Button';
import EmptyState from '../components/shared/EmptyState';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import Unloaded from '../components/shared/Unloaded';
import {useFormat} from '../context/FormatContext';
import type {ScreenProps} from '../navigation/routes';
import {useRacedDistances} from '../redux/hooks';

const RankingScreen = ({navigation, route}: ScreenProps<'Ranking'>) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {data: distances = [], loading, failure, refetch} = useRacedDistances();
  const shown = shownDistance(distances, route.params.distanceM);

  return (
    <Screen
      title={t('form.ranking.title')}
      subtitle={
        shown &&
        t('form.ranking.subtitle', {
          distance: format.roundDistance(shown.distanceM),
        })
      }>
      {shown ? (
        <RankingBoard
          distances={distances}
          distanceM={shown.distanceM}
          onDistance={distanceM => navigation.setParams({distanceM})}
        />
      ) : (
        <ScrollBody>
          <Unloaded loading={loading} failure={failure} onRetry={refetch}>
            <EmptyState
              icon={Trophy}
              title={t('form.ranking.empty.title')}
              body={t('form.ranking.empty.body')}>
              <Button
                title={t('training.quickRun.title')}
                onPress={() => navigation.navigate('QuickRun', {})}
              />
            </EmptyState>
          </Unloaded>
        </ScrollBody>
      )}
    </Screen>
  );
};

export default RankingScreen;
