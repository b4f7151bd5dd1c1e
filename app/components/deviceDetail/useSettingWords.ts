import type {Device, DeviceSettings} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';

type Setting = keyof DeviceSettings;

/** A setting's name, the value asked for, and what the device holds while that differs. */
export const useSettingWords = ({settings, confirmedSettings}: Device) => {
  const {t} = useTranslation();
  const format = useFormat();

  const textOf = (setting: Setting, value: number | boolean = 0) => {
    if (typeof value === 'boolean') {
      return t(value ? 'edits.on' : 'edits.off');
    }
    return setting.endsWith('IntervalS')
      ? format.seconds(value, 0)
      : format.number(value);
  };

  return (setting: Setting) => {
    const [asked, held] = [settings[setting], confirmedSettings[setting]];
    return {
      title: t(`edits.fields.${setting}`),
      text: textOf(setting, asked),
      detail:
        held === undefined || held === asked
          ? undefined
          : t('devices.settings.held', {value: textOf(setting, held)}),
    };
  };
};
