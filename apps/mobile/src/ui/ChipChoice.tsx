import type { ReactNode } from 'react';
import { Chip } from './Chip';
import { Row } from './layout';

interface Props<Value> {
  label: string;
  options: [value: Value, label: string][];
  value: Value;
  onChange(value: Value): void;
}

/** One of a few short options. */
export function ChipChoice<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap={0} style={{ flexWrap: 'wrap', columnGap: 8 }}>
      {options.map(([option, text]) => (
        <Chip
          key={text}
          role="radio"
          label={text}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
