import type {DistanceForm, TimeBasis} from '@midmar/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import BasisSwitch from '../runs/BasisSwitch';
import Card from '../shared/Card';
import Notice from '../shared/Notice';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import PaceFigures from './PaceFigures';
import {timesOf} from './timesOf';
import TrendChart from './TrendChart';

interface DistanceFormCardProps {
  form: DistanceForm;
}

const DistanceFormCard = ({form}: DistanceFormCardProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [wanted, setWanted] = useState<TimeBasis>('running');
  const {basis, best, trend} = timesOf(form, wanted);
  const figures = <PaceFigures {...form} latest={trend.at(-1)} />;

  if (!best) {
    return (
      <Card>
        <Txt color="muted">{t('form.untimed')}</Txt>
        {figures}
      </Card>
    );
  }
  return (
    <Card>
      <View accessible>
        <Txt variant="detail" weight="semiBold" color="teal">
          {t(`form.best.${basis}`)}
        </Txt>
        <Row spread wrap>
          <Txt variant="display">{format.raceTime(best.timeS)}</Txt>
          <Txt variant="detail" color="muted">
            {format.facts(
              format.date(best.startedAt),
              t('form.runs', {count: form.runCount}),
            )}
          </Txt>
        </Row>
      </View>
      {figures}
      <TrendChart
        key={form.distanceM}
        distanceM={form.distanceM}
        trend={trend}
      />
      {form.running.best ? (
        <BasisSwitch value={basis} onChange={setWanted} />
      ) : (
        <Notice text={t('form.fallback')} />
      )}
    </Card>
  );
};

export default DistanceFormCard;
