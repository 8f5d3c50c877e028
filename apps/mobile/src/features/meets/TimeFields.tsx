import { NOW, type Meet } from '@car-meet-map/contract/meets';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TimeInput } from '../../platform/TimeInput';
import { Chip, ChipGroup } from '../../ui/Chip';
import { useNow } from '../../ui/clock';
import { Column, Row } from '../../ui/layout';
import { ErrorText, Text } from '../../ui/Text';
import { presetsAt, shownTimes } from './draft-times';
import type { MeetForm } from './meet-form';
import { nameIfForeign } from './time-zones';

interface Props {
  form: MeetForm;
  zone: string;
  meet?: Meet;
}

export function TimeFields({ form: { control }, zone, meet }: Props): ReactNode {
  const start = useController({ control, name: 'starts_at' });
  const end = useController({ control, name: 'ends_at' });
  const now = useNow();
  const shown = shownTimes(
    { starts_at: start.field.value, ends_at: end.field.value },
    zone,
    now,
    meet,
  );
  const chosen = start.field.value ?? (meet ? undefined : NOW);
  const zoneName = nameIfForeign(shown.starts_at, zone);

  return (
    <Column gap={8}>
      <ChipGroup role="radiogroup" label="When">
        {presetsAt(now, zone).map(([label, value]) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={chosen === value}
            onPress={() => start.field.onChange(value)}
          />
        ))}
      </ChipGroup>
      {(
        [
          ['Starts', start, shown.starts_at],
          ['Ends', end, shown.ends_at],
        ] as const
      ).map(([label, { field, fieldState }, value]) => (
        <Column key={label} gap={6}>
          <Row>
            <Text tone="quiet" style={{ minWidth: 48 }}>
              {label}
            </Text>
            <Column grow>
              <TimeInput
                label={label}
                value={value}
                invalid={fieldState.invalid}
                onChange={field.onChange}
              />
            </Column>
          </Row>
          <ErrorText>{fieldState.error?.message}</ErrorText>
        </Column>
      ))}
      {zoneName && <Text variant="small">{`These are in ${zoneName}, as at the meet.`}</Text>}
    </Column>
  );
}
