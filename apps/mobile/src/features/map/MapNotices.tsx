import type { ReactNode } from 'react';
import { ConnectionBanner } from '../../session/feedback';
import { useServerConfig } from '../../session/queries';
import { Banner } from '../../ui/Banner';
import { DemoIcon } from '../../ui/icons';
import { MyCruises } from '../cruise/entry';
import { LocationOff } from '../presence/LocationOff';
import { usePresence, usePresenceState } from '../presence/presence-context';
import { ZoneOffer } from '../privacy/ZoneOffer';

export function MapNotices({ onDropPin }: { onDropPin(): void }): ReactNode {
  const presence = usePresence();
  const dropped = usePresenceState(({ droppedPin }) => droppedPin !== undefined);
  const { demo } = useServerConfig();
  return (
    <>
      <ConnectionBanner />
      <MyCruises />
      <ZoneOffer />
      <LocationOff purpose="go live" />
      {demo && (
        <Banner
          icon={DemoIcon}
          title="Demo: simulated drivers"
          body={dropped ? 'Tap the map to move your pin.' : 'Join them from anywhere.'}
          action={
            dropped
              ? { label: 'Pick it up', onPress: () => presence.dropPin(undefined) }
              : { label: 'Drop my pin', onPress: onDropPin }
          }
        />
      )}
    </>
  );
}
