import { setRegroup, type Cruise } from '@car-meet-map/contract/cruises';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { WriteFailure } from '../../session/feedback';
import { useUnits } from '../../session/units';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { formatDistance } from '../../ui/format';
import type { Navigation } from '../guidance/navigation';
import { usePresenceState } from '../presence/presence-context';
import { CRUISES } from './reads';

const STOPS_OFFERED = 3;

interface Props {
  cruise: Cruise;
  navigation: Navigation;
  onClose(): void;
}

export function RegroupDialog({ cruise, navigation, onClose }: Props): ReactNode {
  const units = useUnits();
  const guidance = useStore(navigation.guidance);
  const inZone = usePresenceState((state) => state.inZone);
  const saving = useWrite(setRegroup, { refreshes: CRUISES, onDone: onClose });
  const alongM = guidance?.alongM ?? 0;

  const choices: [label: string, atM: number | null][] = navigation.course.stopsM
    .map((atM, index, { length }): [string, number] => [
      `At ${index === length - 1 ? 'the finish' : `stop ${index + 2}`}, in ${formatDistance(atM - alongM, units)}`,
      atM,
    ])
    .filter(([, atM]) => atM > alongM)
    .slice(0, STOPS_OFFERED);
  // It would put a marker where my pin must not be.
  if (guidance?.status === 'on' && !inZone)
    choices.unshift(['Where I am now', Math.max(0, alongM)]);
  if (cruise.regroup_m !== null) choices.push(['Clear the regroup point', null]);

  return (
    <Dialog title="Regroup" body="Everyone in the cruise sees and hears where." onClose={onClose}>
      {choices.map(([label, regroup_m], index) => (
        <Button
          key={index}
          label={label}
          disabled={saving.busy}
          onPress={() => saving.send({ params: { cruiseId: cruise.id }, body: { regroup_m } })}
        />
      ))}
      <WriteFailure failure={saving.failure} />
    </Dialog>
  );
}
