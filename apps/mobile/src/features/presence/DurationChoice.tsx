import type { LiveDuration } from '@car-meet-map/client/live-duration';
import type { ReactNode } from 'react';
import { ChipChoice } from '../../ui/ChipChoice';
import { Section } from '../../ui/Section';
import { usePresence, usePresenceState } from './presence-context';

const OPTIONS: [LiveDuration, string][] = [
  ['hour', '1 hour'],
  ['midnight', 'Until midnight'],
  ['open', 'Until I stop'],
];

export function DurationChoice(): ReactNode {
  const presence = usePresence();
  return (
    <Section title="Stay live">
      <ChipChoice
        label="Stay live"
        options={OPTIONS}
        value={usePresenceState(({ duration }) => duration)}
        onChange={(duration) => presence.chooseDuration(duration)}
      />
    </Section>
  );
}
