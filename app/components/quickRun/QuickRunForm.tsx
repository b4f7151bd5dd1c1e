import {quickRunSchema, type Round} from '@midmar/core';
import Zap from 'lucide-react-native/icons/zap';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {useFormat} from '../../context/FormatContext';
import {quickRun} from '../../redux/actions/rounds';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsOffline} from '../../redux/selectors';
import {dayOf} from '../../utils/format';
import {useSchemaForm} from '../../utils/useSchemaForm';
import {useServerNow} from '../../utils/useServerNow';
import StartNote from '../race/StartNote';
import StartRefusalSheet from '../race/StartRefusalSheet';
import PlanEditor from '../raceBuilder/PlanEditor';
import Button from '../shared/Button';

interface QuickRunFormProps {
  remembered: Pick<Round, 'camelIds' | 'distanceM'>;
  onStarted: (round: Round) => void;
}

const runSchema = quickRunSchema.omit({id: true, date: true});

const QuickRunForm = ({remembered, onStarted}: QuickRunFormProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectIsOffline);
  const now = useServerNow(10_000);
  const [id] = useState(() => uuid.v4());
  const {form, submit} = useSchemaForm(
    runSchema,
    {...remembered, name: t('training.name', {time: format.time(now)})},
    async plan =>
      onStarted(await dispatch(quickRun({...plan, id, date: dayOf(now)}))),
  );
  const camelIds = useWatch({control: form.control, name: 'camelIds'});

  return (
    <PlanEditor
      title={t('training.quickRun.title')}
      subtitle={t('training.quickRun.subtitle')}
      control={form.control}>
      <StartNote roundId={id} camelIds={camelIds} />
      <Button
        icon={Zap}
        title={t('training.quickRun.start')}
        busy={submit.pending}
        disabled={offline}
        onPress={submit.run}
      />
      <StartRefusalSheet failure={submit.failure} onClose={submit.dismiss} />
    </PlanEditor>
  );
};

export default QuickRunForm;
