import type { ReactNode } from 'react';
import { openLocationSettings } from '../../platform/location';
import { ConnectionBanner } from '../../session/feedback';
import { useServerConfig } from '../../session/queries';
import { Banner } from '../../ui/Banner';
import { DemoIcon, NoLocationIcon } from '../../ui/icons';
import { MyCruises } from '../cruise/entry';
import { usePresence, usePresenceState } from '../presence/presence-context';
import { ZoneOffer } from '../privacy/ZoneOffer';

export function MapNotices({ onDropPin }: { onDropPin(): void }): ReactNode {
  const presence = usePresence();
  const dropped = usePresenceState(({ droppedPin }) => droppedPin !== undefined);
  const denied = usePresenceState(({ permission }) => permission === 'denied');
  const { demo } = useServerConfig();
  return (
    <>
      <ConnectionBanner />
      <MyCruises />
      <ZoneOffer />
      {denied && !dropped && (
        <Banner
          icon={NoLocationIcon}
          title="Location is off"
          body={
            openLocationSettings
              ? 'You can browse, but not go live.'
              : "To go live, allow it in the browser's site settings."
          }
          action={
            openLocationSettings
              ? { label: 'Settings', onPress: openLocationSettings }
              : { label: 'Try again', onPress: () => void presence.locate() }
          }
        />
      )}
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
