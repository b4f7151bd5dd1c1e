import type {FoundRun} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import uuid from 'react-native-uuid';
import {space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {recoverRuns} from '../../redux/actions/rounds';
import {useAppDispatch} from '../../redux/hooks';
import {dayOf} from '../../utils/format';
import {useAction} from '../../utils/useAction';
import {useCamelNames} from '../../utils/useCamelWords';
import {useServerNow} from '../../utils/useServerNow';
import Button from '../shared/Button';
import Card from '../shared/Card';
import FailureNotice from '../shared/FailureNotice';
import ListRow from '../shared/ListRow';
import Row from '../shared/Row';

interface FoundRunCardProps {
  run: FoundRun;
}

const FoundRunCard = ({run}: FoundRunCardProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const nameOf = useCamelNames();
  const now = useServerNow(60_000);
  // One id for every try, so that a lost reply makes no second round.
  const [id] = useState(() => uuid.v4());
  const {camelId, brokeAt, companions} = run;
  const when = {day: format.day(brokeAt, now), time: format.time(brokeAt)};

  const save = useAction(async (others: FoundRun['companions']) => {
    const round = await dispatch(
      recoverRuns({
        id,
        name: t('training.name', when),
        date: dayOf(brokeAt),
        runs: [run, ...others].map(each => ({
          camelId: each.camelId,
          brokeAt: each.brokeAt,
        })),
      }),
    );
    const {raceId, id: roundId} = round;
    navigation.navigate('RaceResults', {raceId, roundId, camelId});
  });

  const names = format.list(companions.map(each => nameOf(each.camelId)));
  return (
    <Card>
      <ListRow
        title={t('training.found.run', {
          ...when,
          distance: format.roughDistance(run.distanceM),
          speed: format.speed(run.avgSpeedMs),
        })}
        detail={names ? t('training.found.brokeWith', {names}) : undefined}
      />
      <Row wrap style={styles.actions}>
        <Button
          grow
          title={t('common.save')}
          label={t('training.found.saveRun', when)}
          busy={save.pending}
          onPress={() => save.run([])}
        />
        {companions.length > 0 && (
          <Button
            grow
            kind="outline"
            title={t('training.found.saveTogether')}
            disabled={save.pending}
            onPress={() => save.run(companions)}
          />
        )}
      </Row>
      <FailureNotice failure={save.failure} />
    </Card>
  );
};

const styles = StyleSheet.create({
  actions: {rowGap: space.sm},
});

export default FoundRunCard;
