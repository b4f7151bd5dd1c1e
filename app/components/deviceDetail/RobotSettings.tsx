import {View} from 'react-native';
import ListRow from '../shared/ListRow';
import Segmented from '../shared/Segmented';
import SwitchRow from '../shared/SwitchRow';
import type {SettingsProps} from './settingsProps';
import {VOLUMES, WHIP_INTERVALS_S, WHIP_LEVELS} from './settingSteps';
import Stepper from './Stepper';
import {useSettingWords} from './useSettingWords';

const RobotSettings = ({device, onChange}: SettingsProps) => {
  const wordsOf = useSettingWords(device);
  const {settings} = device;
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
        steps={WHIP_INTERVALS_S}
        value={settings.whipIntervalS ?? 0}
        onChange={whipIntervalS => onChange({whipIntervalS})}
      />
      <Stepper
        {...wordsOf('volume')}
        steps={VOLUMES}
        value={settings.volume ?? 0}
        onChange={volume => onChange({volume})}
      />
      <SwitchRow
        {...wordsOf('voiceOn')}
        value={settings.voiceOn ?? false}
        onChange={voiceOn => onChange({voiceOn})}
      />
    </>
  );
};

export default RobotSettings;
