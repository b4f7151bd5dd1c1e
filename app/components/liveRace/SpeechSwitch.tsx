import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useServices} from '../../context/ServicesContext';
import type {Trail} from '../../models/feed';
import {useAppSelector} from '../../redux/hooks';
import {selectSpeedUnit} from '../../redux/selectors';
import {ignore} from '../../redux/sync/background';
import Notice from '../shared/Notice';
import SwitchRow from '../shared/SwitchRow';
import type {Runner} from './runners';
import {useNewSplits} from './useNewSplits';
import {spokenSplitOf} from './wording';

interface SpeechSwitchProps {
  runner: Runner;
  trail: Trail;
  startedAt: number;
}

const SpeechSwitch = ({runner, trail, startedAt}: SpeechSwitchProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {speech} = useServices();
  const speedUnit = useAppSelector(selectSpeedUnit);
  const [voice, setVoice] = useState<'off' | 'on' | 'missing'>('off');
  const isOn = voice === 'on';

  useNewSplits(runner, trail, startedAt, split => {
    if (isOn) {
      speech
        .speak(spokenSplitOf(split, speedUnit, t, format), format.language)
        .catch(() => setVoice('missing'));
    }
  });

  useEffect(
    () => (isOn ? () => void speech.stop().catch(ignore) : undefined),
    [speech, isOn],
  );

  const switchOn = async () => {
    const canSpeak = await speech.canSpeak(format.language).catch(ignore);
    setVoice(canSpeak ? 'on' : 'missing');
  };

  return (
    <>
      {voice === 'missing' && (
        <Notice tone="warning" text={t('live.driving.noVoice')} />
      )}
      <SwitchRow
        title={t('live.driving.speak')}
        detail={t('live.driving.speakHint')}
        value={isOn}
        onChange={on => (on ? void switchOn() : setVoice('off'))}
      />
    </>
  );
};

export default SpeechSwitch;
