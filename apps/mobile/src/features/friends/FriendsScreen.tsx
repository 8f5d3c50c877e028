import {
  listFriendRequests,
  listFriends,
  sendFriendRequest,
  type Friend,
  type FriendRequest,
} from '@car-meet-map/contract/friends';
import { SECOND } from '@car-meet-map/contract/time';
import { yupResolver } from '@hookform/resolvers/yup';
import { LegendList } from '@legendapp/list/react-native';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionBanner, Loaded, WriteFailure } from '../../session/feedback';
import { useMe, useReadAll } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { Field, submitter, VERBATIM } from '../../ui/Field';
import { FriendsIcon, SearchIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { GUTTER, RADIUS } from '../../ui/theme';
import { ProfileButton } from '../profile/ProfileButton';
import { FRIENDSHIPS } from './friend-events';
import { FriendRow, RequestRow } from './rows';

/** Keeps a live friend's position, and every "min ago", current while the tab is open. */
const REFRESH_MS = 10 * SECOND;

type Item = string | Friend | FriendRequest;

function arrange(friends: Friend[], requests: FriendRequest[] = []): Item[] {
  const section = (title: string, rows: Item[]): Item[] =>
    rows.length > 0 ? [`${title} · ${rows.length}`, ...rows] : [];
  return [
    ...section(
      'Requests',
      requests.filter(({ direction }) => direction === 'incoming'),
    ),
    ...section(
      'Sent',
      requests.filter(({ direction }) => direction === 'outgoing'),
    ),
    ...section(
      'Online',
      friends.filter(({ online }) => online),
    ),
    ...section(
      'Offline',
      friends.filter(({ online }) => !online),
    ),
  ];
}

function renderItem(item: Item, now: number): ReactNode {
  if (typeof item === 'string') {
    return (
      <Text variant="section" style={{ paddingTop: 18, paddingBottom: 8 }}>
        {item}
      </Text>
    );
  }
  return 'direction' in item ? (
    <RequestRow request={item} />
  ) : (
    <FriendRow friend={item} now={now} />
  );
}

export function FriendsScreen(): ReactNode {
  const friends = useReadAll(listFriends, {
    refetchInterval: useIsFocused() ? REFRESH_MS : undefined,
  });
  const requests = useReadAll(listFriendRequests).data;
  const now = Math.max(friends.dataUpdatedAt, friends.errorUpdatedAt);
  const hint = `Add someone by their username above, or give them yours: ${useMe().username}.`;
  return (
    <Screen list title="Friends" action={<ProfileButton />}>
      <Column gap={8} style={{ paddingHorizontal: GUTTER }}>
        <ConnectionBanner />
        <AddFriendField />
      </Column>
      <Loaded query={friends}>
        {(all) =>
          all.length === 0 && !requests?.length ? (
            <StateMessage icon={FriendsIcon} title="No crew yet" body={hint} />
          ) : (
            <LegendList
              data={arrange(all, requests)}
              extraData={now}
              recycleItems={false}
              keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
              renderItem={({ item }) => (
                <Column style={{ paddingHorizontal: GUTTER }}>{renderItem(item, now)}</Column>
              )}
              estimatedItemSize={64}
              keyboardShouldPersistTaps="handled"
              style={{ flex: 1 }}
              contentContainerStyle={{ paddingBottom: GUTTER }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function AddFriendField(): ReactNode {
  const form = useForm({
    resolver: yupResolver(sendFriendRequest.body),
    defaultValues: { username: '' },
  });
  const asking = useWrite(sendFriendRequest, {
    form,
    refreshes: FRIENDSHIPS,
    onDone: () => form.reset(),
  });
  const submit = submitter(form, (body) => asking.send({ body }));
  return (
    <>
      <Field
        control={form.control}
        name="username"
        label="Friend's username"
        icon={SearchIcon}
        placeholder="Add by username"
        enterKeyHint="send"
        onSubmitEditing={submit}
        accessory={
          <Button
            compact
            kind="primary"
            label="Send friend request"
            text="Add"
            busy={asking.busy}
            onPress={submit}
            style={{ borderRadius: RADIUS - 3 }}
          />
        }
        {...VERBATIM}
      />
      <WriteFailure failure={asking.failure} />
    </>
  );
}
