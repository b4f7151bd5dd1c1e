import type {Device, DeviceSettings} from '@midmar/core';

export interface SettingsProps {
  device: Device;
  /** Takes only the setting that changed. */
  onChange: (settings: DeviceSettings) => void;
}
