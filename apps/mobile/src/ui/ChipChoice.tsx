import type { ReactNode } from 'react';
import { Chip, ChipRow } from './Chip';

interface Props<Value> {
  label: string;
  options: [value: Value, label: string][];
  value: Value;
  onChange(value: Value): void;
}

/** One of a few short options. */
export function ChipChoice<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <ChipRow role="radiogroup" label={label}>
      {options.map(([option, text]) => (
        <Chip
          key={text}
          role="radio"
          label={text}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
