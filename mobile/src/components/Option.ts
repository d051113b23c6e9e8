export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of several options. */
export interface SingleSelectProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}
