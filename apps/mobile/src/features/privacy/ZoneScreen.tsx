import { destination, type LatLng } from '@car-meet-map/contract/geometry';
import { getMe } from '@car-meet-map/contract/users';
import { addZone, deleteZone, type Circle, type Zone } from '@car-meet-map/contract/zones';
import { router, useLocalSearchParams } from 'expo-router';
import type { LineString } from 'geojson';
import { useMemo, useState, type ReactNode } from 'react';
import { Confirm } from '../../session/Confirm';
import { WriteFailure } from '../../session/feedback';
import { useMe } from '../../session/queries';
import { useUnits } from '../../session/units';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { ChipChoice } from '../../ui/ChipChoice';
import { formatDistance } from '../../ui/format';
import { AlertIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { StateMessage } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { useNearMe } from '../map/nearby';
import { PlaceSearch } from '../places/PlaceSearch';
import { usePresence } from '../presence/presence-context';
import { RouteMap } from '../routes/RouteMap';

/** Round figures in each system, in metres. */
const RADII = { metric: [200, 500, 1000], imperial: [198, 483, 966] } as const;
const OUTLINE_STEP_DEGREES = 5;
const NO_STOPS: LatLng[] = [];

function outlineOf(circle: Circle): LineString {
  const coordinates = Array.from({ length: 360 / OUTLINE_STEP_DEGREES + 1 }, (_, step) => {
    const { lat, lng } = destination(circle, step * OUTLINE_STEP_DEGREES, circle.radius_m);
    return [lng, lat];
  });
  return { type: 'LineString', coordinates };
}

export function ZoneScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const zone = useMe().zones.find((each) => each.id === id);
  if (id === 'new') return <NewZone />;
  if (zone) return <SavedZone zone={zone} />;
  return (
    <Screen onBack={goBack}>
      <StateMessage icon={AlertIcon} title="Not here" body="That zone has been removed." />
    </Screen>
  );
}

function NewZone(): ReactNode {
  const [units, presence, near] = [useUnits(), usePresence(), useNearMe()];
  const [place, setPlace] = useState<LatLng | undefined>(() => presence.state.getState().fix);
  const [radius_m, setRadius] = useState<number>(RADII[units][1]);
  const [refits, setRefits] = useState(0);
  const circle = useMemo(
    () => place && { lat: place.lat, lng: place.lng, radius_m },
    [place, radius_m],
  );
  const outline = useMemo(() => circle && outlineOf(circle), [circle]);
  const saving = useWrite(addZone, {
    refreshes: [getMe],
    onDone: ({ id }) => router.replace(`/zone/${id}`),
  });

  return (
    <Screen
      onBack={goBack}
      hero={
        <RouteMap
          stops={NO_STOPS}
          path={outline}
          dot={place}
          fitKey={`${refits} ${radius_m} ${!place}`}
          onMapPress={setPlace}
        />
      }
      footer={
        <>
          <WriteFailure failure={saving.failure} />
          <Button
            kind="primary"
            label="Hide this area"
            disabled={!circle}
            busy={saving.busy}
            onPress={() => circle && saving.send({ body: circle })}
          />
        </>
      }
    >
      <Introduction title="New privacy zone">
        Tap the map or search for your home or work. The address is not kept: the zone will be twice
        as wide as this circle, and shifted at random.
      </Introduction>
      <PlaceSearch
        label="Search for an address"
        near={near}
        onChoose={(found) => (setPlace(found), setRefits(refits + 1))}
      />
      <Section title="Hide me within at least">
        <ChipChoice
          label="Radius"
          options={RADII[units].map((metres) => [metres, formatDistance(metres, units)])}
          value={radius_m}
          onChange={setRadius}
        />
      </Section>
    </Screen>
  );
}

function SavedZone({ zone }: { zone: Zone }): ReactNode {
  const outline = useMemo(() => outlineOf(zone), [zone]);
  const [asking, setAsking] = useState(false);
  return (
    <Screen
      onBack={goBack}
      hero={<RouteMap stops={NO_STOPS} path={outline} />}
      footer={
        <>
          <Button kind="danger" label="Remove this zone" onPress={() => setAsking(true)} />
          <Button kind="primary" label="Done" onPress={goBack} />
        </>
      }
    >
      <Introduction title="You're hidden in here">
        Inside this circle nobody sees your pin, and no position is stored. It is off centre on
        purpose, so the places where your pin vanishes don't point at your door.
      </Introduction>
      {asking && (
        <Confirm
          title="Remove this zone?"
          body="While you're live, your pin will show inside it again."
          label="Remove"
          endpoint={deleteZone}
          input={{ params: { zoneId: zone.id } }}
          refreshes={[getMe]}
          onDone={goBack}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

function Introduction({ title, children }: { title: string; children: string }): ReactNode {
  return (
    <Column gap={4} style={{ marginTop: 8 }}>
      <Text variant="heading">{title}</Text>
      <Text tone="quiet">{children}</Text>
    </Column>
  );
}
