import type { ReactNode } from 'react';
import { openLocationSettings } from '../../platform/location';
import { Banner } from '../../ui/Banner';
import { NoLocationIcon } from '../../ui/icons';
import { usePresence, usePresenceState } from './presence-context';

export function useIsLocationOff(): boolean {
  return usePresenceState(({ permission, droppedPin }) => permission === 'denied' && !droppedPin);
}

/** Nothing unless the permission was refused. `purpose` follows "To", as in "go live". */
export function LocationOff({ purpose }: { purpose: string }): ReactNode {
  const presence = usePresence();
  if (!useIsLocationOff()) return null;
  const where = openLocationSettings ? 'Settings' : "the browser's site settings";
  return (
    <Banner
      icon={NoLocationIcon}
      title="Location is off"
      body={`To ${purpose}, allow it in ${where}.`}
      action={
        openLocationSettings
          ? { label: 'Settings', onPress: openLocationSettings }
          : { label: 'Try again', onPress: () => void presence.locate() }
      }
    />
  );
}
