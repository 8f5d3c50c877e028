import { Course } from '@car-meet-map/client/guidance/course';
import { ApiError } from '@car-meet-map/contract/errors';
import type { LatLng } from '@car-meet-map/contract/geometry';
import { planRoute, type Drive } from '@car-meet-map/contract/routes';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { openDirections } from '../../platform/directions';
import { useAccount } from '../../session/account';
import { useRead } from '../../session/queries';
import { useUnits } from '../../session/units';
import { describeError } from '../../session/writes';
import { Button } from '../../ui/Button';
import { formatDistance } from '../../ui/format';
import { NavigateIcon, RouteIcon, ShieldIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { Loading, StateMessage } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { WithMeet } from '../meets/WithMeet';
import { LiveBar } from '../presence/LiveBar';
import { LocationOff, useIsLocationOff } from '../presence/LocationOff';
import { usePresence, usePresenceState } from '../presence/presence-context';
import { WithRoute } from '../routes/WithRoute';
import { GuidanceView } from './GuidanceView';
import { Navigation } from './navigation';

interface Destination {
  title: string;
  place: LatLng;
}

export function ToMeetScreen(): ReactNode {
  return <WithMeet>{(meet) => <Planning title={meet.title} place={meet} />}</WithMeet>;
}

export function ToFirstStopScreen(): ReactNode {
  return (
    <WithRoute>
      {({ title, stops: [first] }) => first && <Planning title={title} place={first} />}
    </WithRoute>
  );
}

/** Plans once, from where I am as the screen opens. From inside a privacy zone it asks first. */
function Planning({ title, place }: Destination): ReactNode {
  const presence = usePresence();
  const { fix, signal, inZone } = usePresenceState((state) => state);
  const locationOff = useIsLocationOff();
  const [from, setFrom] = useState<LatLng>();
  const start = (): void => setFrom(fix && { lat: fix.lat, lng: fix.lng });
  if (!from && fix && signal === 'good' && !inZone) start();
  useEffect(() => void presence.locate(), [presence]);

  const stops = [from as LatLng, { lat: place.lat, lng: place.lng }];
  const { data, error, refetch, dataUpdatedAt } = useRead(
    planRoute,
    { body: { stops } },
    { enabled: from !== undefined, staleTime: 'static', gcTime: 0 },
  );
  if (data) return <Underway key={dataUpdatedAt} title={title} drive={data} />;

  function tryAgain(): void {
    // The car may have entered a zone since.
    if (inZone) return setFrom(undefined);
    start();
    void refetch();
  }

  const handOff = (
    <Button
      icon={NavigateIcon}
      label="Open in maps app"
      onPress={() => void openDirections(place)}
    />
  );
  return (
    <Screen title={title} onBack={goBack} footer={handOff}>
      {error ? (
        <StateMessage icon={RouteIcon} title="No way found" body={explain(error)}>
          <Button label="Try again" onPress={tryAgain} />
        </StateMessage>
      ) : !from && inZone ? (
        <StateMessage
          icon={ShieldIcon}
          title="You're in a privacy zone"
          body="Planning sends your position to the server. Nobody sees it, and it is not stored. Or drive on: guidance starts outside the zone."
        >
          <Button kind="primary" label="Plan from here" onPress={start} />
        </StateMessage>
      ) : locationOff ? (
        <>
          <LocationOff purpose="be guided" />
          <StateMessage
            icon={NavigateIcon}
            title="Guidance needs your location"
            body="Or let your maps app take you there."
          />
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function explain(error: unknown): string {
  const isUnroutable = error instanceof ApiError && error.status === 422;
  return isUnroutable ? "The roads that we know don't lead there from here." : describeError(error);
}

function Underway({ title, drive }: { title: string; drive: Drive }): ReactNode {
  const [{ api }, presence, units] = [useAccount(), usePresence(), useUnits()];
  const [navigation] = useState(() => new Navigation(api, presence, new Course(drive)));
  useEffect(() => navigation.lead(), [navigation]);
  useEffect(() => navigation.run(), [navigation]);
  const leftM = useStore(
    navigation.guidance,
    (guidance) => navigation.course.lengthM - Math.max(0, guidance?.alongM ?? 0),
  );
  return (
    <GuidanceView
      navigation={navigation}
      footer={<Button label={leftM > 0 ? 'Stop guidance' : 'Done'} onPress={goBack} />}
    >
      <LocationOff purpose="be guided" />
      <Row>
        <Text variant="heading" numberOfLines={1} style={{ flex: 1 }}>
          {title}
        </Text>
        {leftM > 0 && <Text tone="quiet">{formatDistance(leftM, units)} to go</Text>}
      </Row>
      <Row>
        <LiveBar />
      </Row>
    </GuidanceView>
  );
}
