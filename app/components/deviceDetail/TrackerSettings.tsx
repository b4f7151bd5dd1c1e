import {REPORT_INTERVALS_S} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import ListRow from '../shared/ListRow';
import Segmented from '../shared/Segmented';
import Txt from '../shared/Txt';
import type {SettingsProps} from './settingsProps';
import {useSettingWords} from './useSettingWords';

const TrackerSettings = ({device, onChange}: SettingsProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {title, detail} = useSettingWords(device)('reportIntervalS');
  return (
    <>
      <View>
        <ListRow title={title} detail={detail} />
        <Segmented
          label={title}
          choices={REPORT_INTERVALS_S.map(value => ({
            value,
            label: format.seconds(value, 0),
          }))}
          value={device.settings.reportIntervalS}
          onChange={reportIntervalS => onChange({reportIntervalS})}
        />
      </View>
      <Txt variant="detail" color="muted">
        {t('devices.settings.slowInterval')}
      </Txt>
    </>
  );
};

export default TrackerSettings;
