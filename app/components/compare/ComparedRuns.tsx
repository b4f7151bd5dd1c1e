import {SPLIT_M, type TimeBasis} from '@midmar/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {laneColor} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import BasisSwitch from '../runs/BasisSwitch';
import SpeedChart from '../runs/SpeedChart';
import Card from '../shared/Card';
import Notice from '../shared/Notice';
import Txt from '../shared/Txt';
import {compareRuns, curveUpTo} from './comparison';
import SplitTable from './SplitTable';
import type {Contender} from './useSlots';
import VerdictCard from './VerdictCard';

interface ComparedRunsProps {
  contenders: Contender[];
}

const ComparedRuns = ({contenders}: ComparedRunsProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [wanted, setWanted] = useState<TimeBasis>('running');
  const {basis, stretches, trimmed, skipsFirst, outcome} = compareRuns(
    contenders.map(({run}) => run),
    wanted,
  );
  const sharedM = outcome
    ? outcome.total.fromM + outcome.total.lengthM
    : Infinity;
  const caveats = [
    basis !== wanted && t('compare.noRunningTime'),
    skipsFirst && t('compare.firstSkipped', {split: format.metres(SPLIT_M)}),
    trimmed && outcome && t('compare.trimmed'),
    outcome?.total.times.some(time => time.estimated) && t('compare.estimates'),
    !outcome && t('compare.tooShort'),
  ].filter(Boolean);

  return (
    <>
      <BasisSwitch value={wanted} onChange={setWanted} />
      {outcome && (
        <VerdictCard
          {...outcome}
          basis={basis}
          names={contenders.map(({name}) => name)}
        />
      )}
      {caveats.length > 0 && <Notice text={caveats.join(' ')} />}
      <Card>
        <SpeedChart
          curves={contenders.map(({lane, letter, name, run}) => ({
            id: letter,
            name,
            color: laneColor(lane),
            curve: curveUpTo(run.curve, sharedM),
          }))}
        />
      </Card>
      {outcome && (
        <Card>
          <SplitTable
            contenders={contenders}
            stretches={stretches}
            total={outcome.total}
          />
        </Card>
      )}
      <Txt variant="caption" color="muted">
        {t(`compare.explained.${basis}`)} {t('results.unofficial')}
      </Txt>
    </>
  );
};

export default ComparedRuns;
