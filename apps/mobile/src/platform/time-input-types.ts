export interface TimeInputProps {
  label: string;
  /** A time on some clock, with no zone: `2027-03-19T20:00`. */
  value: string;
  invalid: boolean;
  onChange(value: string): void;
}
