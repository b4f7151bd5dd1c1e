import {roundDistance} from '@midmar/core';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useIsCramped} from '../../utils/useIsCramped';
import {useProblemText} from '../../utils/useSchemaForm';
import ReadinessRows from '../race/ReadinessRows';
import Button from '../shared/Button';
import Card from '../shared/Card';
import Chips from '../shared/Chips';
import FormField from '../shared/FormField';
import Notice from '../shared/Notice';
import PinnedFooter from '../shared/PinnedFooter';
import Screen from '../shared/Screen';
import ScrollBody from '../shared/ScrollBody';
import SectionTitle from '../shared/SectionTitle';
import Segmented from '../shared/Segmented';
import Txt from '../shared/Txt';
import LineUpPicker from './LineUpPicker';
import {DISTANCE_PRESETS_M, type PlanControl} from './plan';

interface PlanEditorProps {
  title: string;
  subtitle?: string;
  control: PlanControl;
  /** The footer: what is done with the plan. */
  children: ReactNode;
}

/** The screen on which a round gets its name, distance and camels. */
const PlanEditor = ({control, children, ...header}: PlanEditorProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const cramped = useIsCramped();
  const [picking, setPicking] = useState(false);
  const distance = useController({control, name: 'distanceM'}).field;
  const {field, fieldState} = useController({control, name: 'camelIds'});
  const {value: camelIds, onChange: onCamels} = field;
  const problem = useProblemText(t('races.lineUp.title'), fieldState.error);
  const distanceM = roundDistance.safeParse(distance.value).data;
  const presets = {
    label: t('races.round.presets'),
    choices: DISTANCE_PRESETS_M.map(value => ({
      value,
      label: format.roundDistance(value),
    })),
    value: distanceM,
    onChange: distance.onChange,
  };

  if (picking) {
    return (
      <LineUpPicker
        distanceM={distanceM}
        camelIds={camelIds}
        onChange={onCamels}
        onDone={() => setPicking(false)}
      />
    );
  }
  return (
    <Screen {...header}>
      <ScrollBody>
        <Card>
          <FormField
            control={control}
            name="name"
            label={t('races.round.name')}
          />
          <FormField
            control={control}
            name="distanceM"
            label={t('races.round.distance')}
            inputMode="numeric"
          />
          {cramped ? <Chips wrap {...presets} /> : <Segmented {...presets} />}
        </Card>
        <Card>
          <SectionTitle title={t('races.lineUp.title')}>
            <Txt variant="detail" color="muted">
              {t('common.camelCount', {count: camelIds.length})}
            </Txt>
          </SectionTitle>
          {problem && <Notice tone="danger" text={problem} />}
          <Button
            kind="outline"
            icon={Plus}
            title={t('races.lineUp.choose')}
            onPress={() => setPicking(true)}
          />
          {camelIds.length > 0 && (
            <ReadinessRows
              camelIds={camelIds}
              onRemove={camelId =>
                onCamels(camelIds.filter(id => id !== camelId))
              }
            />
          )}
        </Card>
      </ScrollBody>
      <PinnedFooter>{children}</PinnedFooter>
    </Screen>
  );
};

export default PlanEditor;
