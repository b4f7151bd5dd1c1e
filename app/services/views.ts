import type {Language} from '@midmar/core';
import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface GradientProps {
  /** From top to bottom. */
  colors: string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Open while mounted: a dialog on Android, an inline calendar elsewhere. Days are `YYYY-MM-DD`. */
export interface DayPickerProps {
  day: string;
  language: Language;
  accessibilityLabel: string;
  onPick: (day: string) => void;
  onDismiss: () => void;
}
