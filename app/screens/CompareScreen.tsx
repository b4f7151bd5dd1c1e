import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ComparedRuns from '../components/compare/ComparedRuns';
import {
  MAX_COMPARED_RUNS,
  MIN_COMPARED_RUNS,
} from '../components/compare/comparison';
import SlotRow from '../components/compare/SlotRow';
import {useSlots, type Contender} from '../components/compare/useSlots';
import Button from '../components/shared/Button';
import Card from '../components/shared/Card';
import EmptyState from '../components/shared/EmptyState';
import IconButton from '../components/shared/IconButton';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import type {ScreenProps} from '../navigation/routes';

const CompareScreen = ({navigation, route}: ScreenProps<'Compare'>) => {
  const {runs} = route.params;
  const {t} = useTranslation();
  const slots = useSlots(runs);
  const contenders = slots.filter((slot): slot is Contender =>
    Boolean(slot.run?.curve.length),
  );
  const unloaded = slots.some(
    ({run, read}) => !run && (read.loading || read.failure),
  );
  const full = runs.length >= MAX_COMPARED_RUNS;

  const onAdd = () => navigation.navigate('RunPicker', {runs});
  const onRemove = (removed: number) =>
    navigation.setParams({runs: runs.filter((_, index) => index !== removed)});

  return (
    <Screen
      title={t('compare.title')}
      subtitle={t('compare.chosen', {
        chosen: runs.length,
        most: MAX_COMPARED_RUNS,
      })}
      actions={
        <IconButton
          icon={Plus}
          color="white"
          label={t('compare.add')}
          disabled={full}
          onPress={onAdd}
        />
      }>
      <ScrollBody>
        {slots.length > 0 && (
          <Card>
            <View role="list" aria-label={t('compare.runs')}>
              {slots.map(slot => (
                <SlotRow
                  key={slot.index}
                  slot={slot}
                  onRemove={() => onRemove(slot.index)}
                />
              ))}
            </View>
          </Card>
        )}
        {contenders.length >= MIN_COMPARED_RUNS ? (
          <ComparedRuns contenders={contenders} />
        ) : (
          !unloaded && (
            <EmptyState
              icon={GitCompareArrows}
              title={t('compare.tooFew.title')}
              body={t('compare.tooFew.body')}>
              {!full && (
                <Button icon={Plus} title={t('compare.pick')} onPress={onAdd} />
              )}
            </EmptyState>
          )
        )}
      </ScrollBody>
    </Screen>
  );
};

export default CompareScreen;
