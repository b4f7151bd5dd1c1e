import {deviceSettingsSchema, SETTING_RANGES} from '@midmar/core';
import {range} from 'd3-array';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import FieldSheet from '../shared/FieldSheet';
import ListRow from '../shared/ListRow';
import Segmented from '../shared/Segmented';
import SwitchRow from '../shared/SwitchRow';
import type {SettingsProps} from './settingsProps';
import Stepper from './Stepper';
import {useSettingWords} from './useSettingWords';

const [GENTLEST, HARDEST] = SETTING_RANGES.whipLevel;
const WHIP_LEVELS = range(GENTLEST, HARDEST + 1);

const RobotSettings = ({device, onChange}: SettingsProps) => {
  const {t} = useTranslation();
  const wordsOf = useSettingWords(device);
  const [typing, setTyping] = useState(false);
  const {settings} = device;
  const [least, most] = SETTING_RANGES.whipIntervalS;
  const onInterval = (whipIntervalS: number) => onChange({whipIntervalS});
  return (
    <>
      <View>
        <ListRow {...wordsOf('whipLevel')} />
        <Segmented
          label={wordsOf('whipLevel').title}
          choices={WHIP_LEVELS.map(value => ({value, label: String(value)}))}
          value={settings.whipLevel}
          onChange={whipLevel => onChange({whipLevel})}
        />
      </View>
      <Stepper
        {...wordsOf('whipIntervalS')}
        range={SETTING_RANGES.whipIntervalS}
        value={settings.whipIntervalS ?? 0}
        onChange={onInterval}
        onType={() => setTyping(true)}
      />
      <Stepper
        {...wordsOf('volume')}
        range={SETTING_RANGES.volume}
        value={settings.volume ?? 0}
        onChange={volume => onChange({volume})}
      />
      <SwitchRow
        {...wordsOf('voiceOn')}
        value={settings.voiceOn ?? false}
        onChange={voiceOn => onChange({voiceOn})}
      />
      {typing && (
        <FieldSheet
          title={wordsOf('whipIntervalS').title}
          label={t('devices.settings.seconds')}
          hint={t('devices.settings.whipIntervalHint', {least, most})}
          inputMode="numeric"
          value={settings.whipIntervalS ?? 0}
          schema={deviceSettingsSchema.shape.whipIntervalS.unwrap()}
          onSave={onInterval}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
};

export default RobotSettings;
