export interface Choice<Value> {
  value: Value;
  label: string;
}

/** The props of a control that picks one of a few values. */
export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}
