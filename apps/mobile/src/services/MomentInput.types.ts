export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** Epoch milliseconds; NaN while a browser's field is incomplete. */
  value: number;
  /** The formatted value, shown on Android's button. */
  display: string;
  colors: { text: string; fill: string; accent: string };
  scheme: 'light' | 'dark';
  fontFamily: string;
  onChange(value: number): void;
}
