import { listFriends } from '@car-meet-map/contract/friends';
import type { LatLng } from '@car-meet-map/contract/geometry';
import { fromPosition } from '@car-meet-map/contract/paths';
import { search } from '@car-meet-map/contract/search';
import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { useRead, useReadAll } from '../../session/queries';
import { describeError } from '../../session/writes';
import { useNow } from '../../ui/clock';
import { joinFacts } from '../../ui/format';
import { FlagIcon, PinIcon } from '../../ui/icons';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ErrorText, Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { describeWhen, shortPlace } from '../meets/wording';
import { DriverRow } from '../profile/DriverRow';
import { useLiveMap } from './live-map-context';
import { useNearMe } from './nearby';

interface Props {
  q: string;
  onShow(place: LatLng): void;
  onChosen(): void;
}

export function MapSearchResults({ q, onShow, onChosen }: Props): ReactNode {
  const [liveMap, now, { height }] = [useLiveMap(), useNow(), useWindowDimensions()];
  const query = { q, ...useNearMe() };
  const { data, error } = useRead(search, { query }, { placeholderData: keepPreviousData });
  const friends = useReadAll(listFriends, {
    enabled: !!data?.users.some(({ is_friend }) => is_friend),
  });

  function choose(
    place: LatLng | null | undefined,
    choices: { selectedId?: string; found?: LatLng },
  ): void {
    Keyboard.dismiss();
    onChosen();
    if (place) onShow({ lat: place.lat, lng: place.lng });
    liveMap.choices.setState({ selectedId: undefined, found: undefined, ...choices });
  }

  /** Only a live friend is flown to. Anyone else is shown only if their pin is already here. */
  function chooseDriver(selectedId: string): void {
    choose(friends.data?.find(({ id, online }) => id === selectedId && online)?.last_seen, {
      selectedId,
    });
  }

  if (!data && !error) return null;
  const { users = [], meets = [], places = [] } = data ?? {};
  return (
    <Card style={{ marginHorizontal: GUTTER, paddingVertical: 8, maxHeight: height * 0.45 }}>
      <ScrollView keyboardShouldPersistTaps="handled">
        {error && <ErrorText>{describeError(error)}</ErrorText>}
        {data && users.length + meets.length + places.length === 0 && (
          <Text tone="quiet">Nothing found. Try fewer words.</Text>
        )}
        {users.map((user) => (
          <DriverRow
            key={user.id}
            driver={user}
            detail={user.is_friend ? 'Friend' : 'Driver'}
            onPress={() => chooseDriver(user.id)}
          />
        ))}
        {meets.map((meet) => (
          <ListRow
            key={meet.id}
            icon={FlagIcon}
            title={meet.title}
            detail={joinFacts(describeWhen(meet, now), shortPlace(meet.place_label))}
            onPress={() => (choose(meet, {}), router.push(`/m/${meet.id}`))}
          />
        ))}
        {places.map(({ label, center }) => (
          <ListRow
            key={`${label} ${center.join()}`}
            icon={PinIcon}
            title={label}
            onPress={() => choose(fromPosition(center), { found: fromPosition(center) })}
          />
        ))}
      </ScrollView>
    </Card>
  );
}
