/** The ways into a cruise that other screens offer. */
import { joinCruise, startCruise } from '@car-meet-map/contract/cruises';
import type { Route } from '@car-meet-map/contract/routes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { WriteFailure } from '../../session/feedback';
import { JoinField } from '../../session/JoinField';
import { useMe } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { countOf, joinFacts } from '../../ui/format';
import { CarIcon, PlayIcon } from '../../ui/icons';
import { CRUISES, useMyCruises } from './reads';
import { ShowMeChoice } from './ShowMeChoice';

export const openCruise = ({ id }: { id: string }): void => router.push(`/cruise/${id}`);

/** Nothing for a route that I may not, or cannot, lead a cruise on. */
export function StartCruiseButton({ route }: { route: Route }): ReactNode {
  const [open, setOpen] = useState(false);
  const [show_to_members, setShown] = useState(false);
  const starting = useWrite(startCruise, {
    refreshes: CRUISES,
    onDone: (cruise) => (setOpen(false), openCruise(cruise)),
  });
  const isPublic = route.visibility === 'public';
  if ((useMe().id !== route.author_id && !isPublic) || !route.path) return null;

  const opening = isPublic
    ? ''
    : ' Anyone who joins will see this friends-only route while it lasts.';
  return (
    <>
      <Button
        kind="primary"
        icon={PlayIcon}
        label="Start cruise"
        style={{ flex: 1 }}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title="Start a cruise"
          body={`Drive it alone, or invite others by code, link or QR.${opening}`}
          onClose={() => setOpen(false)}
        >
          <ShowMeChoice value={show_to_members} onChange={setShown} />
          <WriteFailure failure={starting.failure} />
          <Button
            kind="primary"
            label="Start"
            busy={starting.busy}
            onPress={() => starting.send({ body: { route_id: route.id, show_to_members } })}
          />
        </Dialog>
      )}
    </>
  );
}

export function JoinCruiseField(): ReactNode {
  return (
    <JoinField
      label="Join a cruise with code"
      endpoint={joinCruise}
      refreshes={CRUISES}
      onJoined={openCruise}
    />
  );
}

/** The way back into each cruise that I am in. */
export function MyCruises(): ReactNode {
  return useMyCruises().map((cruise) => (
    <Banner
      key={cruise.id}
      icon={CarIcon}
      title={cruise.title}
      body={joinFacts(
        cruise.arrived ? 'Arrived' : 'Your cruise',
        countOf(cruise.member_count, 'car'),
      )}
      action={{ label: 'Open', onPress: () => openCruise(cruise) }}
    />
  ));
}
