import { glidePosition } from '@car-meet-map/client/pins';
import type { Cruise } from '@car-meet-map/contract/cruises';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Marker } from '../../platform/map/types';
import { Loaded } from '../../session/feedback';
import { isGone } from '../../session/saved-reads';
import { Button, IconButton } from '../../ui/Button';
import { AddFriendIcon, FlagIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { Loading, StateMessage } from '../../ui/StateMessage';
import { GuidanceView } from '../guidance/GuidanceView';
import type { PinArt } from '../map/pin-art';
import { LiveBar } from '../presence/LiveBar';
import { CruiseButtons } from './CruiseButtons';
import { CruisePanel } from './CruisePanel';
import { InviteDialog } from './InviteDialog';
import { useCruise, useCruiseDrive } from './reads';
import type { Ride } from './ride';
import { useRide } from './ride-context';

const frame = (state: ReactNode): ReactNode => <Screen onBack={goBack}>{state}</Screen>;

export function CruiseScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCruise(id);
  const gone = isGone(query.error);
  const [drive, ride] = [useCruiseDrive(id), useRide(id, useIsFocused() && !gone)];
  if (gone) return <Over />;
  return (
    <Loaded query={query} frame={frame}>
      {(cruise) => (
        <Loaded query={drive} frame={frame}>
          {() => (ride ? <Driving ride={ride} cruise={cruise} /> : frame(<Loading />))}
        </Loaded>
      )}
    </Loaded>
  );
}

function Driving({ ride, cruise }: { ride: Ride; cruise: Cruise }): ReactNode {
  const [inviting, setInviting] = useState(false);
  const { navigation, convoy } = ride;

  function markersAt(now: number, art: PinArt): Marker[] {
    const cars = Array.from(convoy.pins.byUser, ([id, gliding]) => ({
      ...glidePosition(gliding, now),
      id,
      drawing: art.driver(gliding.pin, false),
    }));
    if (cruise.regroup_m === null) return cars;
    const place = navigation.course.placeAt(cruise.regroup_m);
    return [...cars, { ...place, id: 'regroup', drawing: art.flag('Regroup') }];
  }

  return (
    <GuidanceView
      navigation={navigation}
      markersAt={markersAt}
      footer={<CruiseButtons ride={ride} cruise={cruise} />}
      actions={<IconButton icon={AddFriendIcon} label="Invite" onPress={() => setInviting(true)} />}
    >
      <CruisePanel ride={ride} cruise={cruise} />
      {inviting && <InviteDialog cruise={cruise} onClose={() => setInviting(false)} />}
    </GuidanceView>
  );
}

/** Being live outlasts the cruise, so the screen goes on saying who sees me. */
function Over(): ReactNode {
  return (
    <Screen
      onBack={goBack}
      footer={
        <>
          <Row>
            <LiveBar />
          </Row>
          <Button label="Done" onPress={goBack} />
        </>
      }
    >
      <StateMessage
        icon={FlagIcon}
        title="You are not in this cruise"
        body="It has ended, or you left or were removed. Nothing is shared with it any more."
      />
    </Screen>
  );
}
