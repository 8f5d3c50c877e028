import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../ui/Button';
import { ACCENT } from '../ui/theme';
import type { TimeInputProps } from './time-input-types';

/** The pickers work in instants. In UTC every clock time exists, exactly once. */
const AS_WRITTEN = { timeZoneName: 'UTC' };

export function TimeInput({ label, value, onChange }: TimeInputProps): ReactNode {
  const time = DateTime.fromISO(value, { zone: 'utc' });
  const choose = (_: unknown, chosen: Date): void => onChange(chosen.toISOString().slice(0, 16));

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...AS_WRITTEN}
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        accentColor={ACCENT}
        value={time.toJSDate()}
        onValueChange={choose}
      />
    );
  }

  // Android has one dialog for the day and another for the time.
  function askForDay(): void {
    DateTimePickerAndroid.open({
      ...AS_WRITTEN,
      mode: 'date',
      value: time.toJSDate(),
      onValueChange: (_, day) =>
        DateTimePickerAndroid.open({
          ...AS_WRITTEN,
          mode: 'time',
          value: day,
          onValueChange: choose,
        }),
    });
  }
  const text = time.toLocaleString(DateTime.DATETIME_MED_WITH_WEEKDAY);
  return <Button compact label={`${label}: ${text}`} text={text} onPress={askForDay} />;
}
