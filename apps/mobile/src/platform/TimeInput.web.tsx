import type { ReactNode } from 'react';
import { FONTS, RADIUS, useTheme } from '../ui/theme';
import type { TimeInputProps } from './time-input-types';

export function TimeInput({ label, value, invalid, onChange }: TimeInputProps): ReactNode {
  const theme = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      aria-invalid={invalid}
      max="9999-12-31T23:59"
      value={value}
      // It is empty while half typed.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        minHeight: 48,
        padding: '0 14px',
        border: `1px solid ${invalid ? theme.error : theme.line}`,
        borderRadius: RADIUS,
        background: theme.surface,
        color: theme.text,
        font: `17px ${FONTS.regular}`,
      }}
    />
  );
}
