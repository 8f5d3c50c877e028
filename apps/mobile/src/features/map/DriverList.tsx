import type { Pin } from '@car-meet-map/contract/presence';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { joinFacts } from '../../ui/format';
import { CarIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { StateMessage } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { useDistanceTo } from '../presence/presence-context';
import { DriverRow } from '../profile/DriverRow';
import { useLiveMap } from './live-map-context';

const MAX_ROWS = 50;

/** The map's drivers as a list: for keyboards and screen readers, and for cars on one spot. */
export function DriverList({ only }: { only?: string[] }): ReactNode {
  const pins = useStore(useLiveMap().drivers)
    .filter(({ user_id }) => only?.includes(user_id) ?? true)
    .sort((a, b) => (a.username < b.username ? -1 : 1));
  if (pins.length === 0) {
    const body = 'Move the map, choose other types, or go live and be the first.';
    return <StateMessage icon={CarIcon} title="Nobody in view" body={body} />;
  }
  return (
    <Column gap={0}>
      {pins.slice(0, MAX_ROWS).map((pin) => (
        <PinRow key={pin.user_id} pin={pin} />
      ))}
      {pins.length > MAX_ROWS && (
        <Text variant="small">{`Zoom in to list the other ${pins.length - MAX_ROWS}.`}</Text>
      )}
    </Column>
  );
}

function PinRow({ pin }: { pin: Pin }): ReactNode {
  const liveMap = useLiveMap();
  const detail = joinFacts(pin.vehicle_type ?? 'No vehicle', useDistanceTo(pin));
  return (
    <DriverRow online driver={pin} detail={detail} onPress={() => liveMap.select(pin.user_id)} />
  );
}
