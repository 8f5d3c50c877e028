import {
  listFriendRequests,
  listFriends,
  listSuggestions,
  sendFriendRequest,
  type Friend,
  type FriendRequest,
} from '@car-meet-map/contract/friends';
import { MAX_PLACE_QUERY } from '@car-meet-map/contract/places';
import { search } from '@car-meet-map/contract/search';
import { SECOND } from '@car-meet-map/contract/time';
import { yupResolver } from '@hookform/resolvers/yup';
import { keepPreviousData } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ConnectionBanner, Loaded, WriteFailure } from '../../session/feedback';
import { useMe, useRead, useReadAll } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { Button, IconButton } from '../../ui/Button';
import { Field, submitter, VERBATIM } from '../../ui/Field';
import { FriendsIcon, QrIcon, SearchIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { List, section } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { useSettledText } from '../../ui/SearchField';
import { StateMessage } from '../../ui/StateMessage';
import { GUTTER, RADIUS } from '../../ui/theme';
import { PingCrew } from '../pings/PingCrew';
import { DriverRow } from '../profile/DriverRow';
import { ProfileButton } from '../profile/ProfileButton';
import { FRIENDSHIPS } from './friend-events';
import { FriendRow } from './FriendRow';
import { RequestRow } from './RequestRow';
import { Suggestions } from './Suggestions';

/** Keeps a live friend's position current while the tab is open. */
const REFRESH_MS = 10 * SECOND;

const SUGGESTED = { id: 'suggested' };
type Row = Friend | FriendRequest | typeof SUGGESTED;

const showMyQr = (): void => router.push('/my-qr');

export function FriendsScreen(): ReactNode {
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
  const q = useSettledText(useWatch({ control: form.control, name: 'username' }));

  const actions = (
    <>
      <IconButton icon={QrIcon} label="My QR" onPress={showMyQr} />
      <ProfileButton />
    </>
  );
  const add = (
    <Button
      compact
      label="Send friend request"
      text="Add"
      busy={asking.busy}
      onPress={submit}
      style={{ borderRadius: RADIUS - 3 }}
    />
  );
  return (
    <Screen list title="Friends" action={actions}>
      <Column gap={8} style={{ paddingHorizontal: GUTTER }}>
        <ConnectionBanner />
        <Field
          control={form.control}
          name="username"
          label="Friend's username"
          icon={SearchIcon}
          placeholder="Find by username"
          maxLength={MAX_PLACE_QUERY}
          enterKeyHint="send"
          onSubmitEditing={submit}
          accessory={form.formState.isDirty && add}
          {...VERBATIM}
        />
        <WriteFailure failure={asking.failure} />
      </Column>
      {q === '' ? <Crew /> : <Matches q={q} />}
    </Screen>
  );
}

function Crew(): ReactNode {
  const focused = useIsFocused();
  const friends = useReadAll(listFriends, { enabled: focused, refetchInterval: REFRESH_MS });
  const requests = useReadAll(listFriendRequests).data ?? [];
  const suggestions =
    useRead(listSuggestions, { query: { limit: 12 } }, { enabled: focused }).data?.items ?? [];
  const hint = `Add someone by their username, or give them yours: ${useMe().username}.`;

  const counted = (title: string, rows: Row[]): (Row | string)[] =>
    section(`${title} · ${rows.length}`, rows);
  function renderRow(row: Row): ReactNode {
    if ('direction' in row) return <RequestRow request={row} />;
    return 'online' in row ? <FriendRow friend={row} /> : <Suggestions drivers={suggestions} />;
  }

  return (
    <Loaded query={friends}>
      {(all) =>
        all.length + requests.length === 0 ? (
          <StateMessage icon={FriendsIcon} title="No crew yet" body={hint}>
            <Button kind="primary" icon={QrIcon} label="Show my QR code" onPress={showMyQr} />
          </StateMessage>
        ) : (
          <List<Row>
            header={all.length > 0 && <PingCrew />}
            entries={[
              ...counted(
                'Requests',
                requests.filter(({ direction }) => direction === 'incoming'),
              ),
              ...counted(
                'Online',
                all.filter(({ online }) => online),
              ),
              ...counted(
                'Offline',
                all.filter(({ online }) => !online),
              ),
              ...counted(
                'Sent',
                requests.filter(({ direction }) => direction === 'outgoing'),
              ),
              ...section('Suggested', suggestions.length > 0 ? [SUGGESTED] : []),
            ]}
            extraData={suggestions}
            rowHeight={64}
            renderRow={renderRow}
          />
        )
      }
    </Loaded>
  );
}

function Matches({ q }: { q: string }): ReactNode {
  const found = useRead(search, { query: { q } }, { placeholderData: keepPreviousData });
  const friends = useReadAll(listFriends).data;
  return (
    <Loaded query={found}>
      {({ users }) =>
        users.length === 0 ? (
          <StateMessage
            icon={SearchIcon}
            title="No match"
            body="Check the spelling, or scan their QR code with your camera."
          />
        ) : (
          <List
            entries={users}
            extraData={friends}
            rowHeight={64}
            renderRow={(user) => {
              const friend = friends?.find(({ id }) => id === user.id);
              if (friend) return <FriendRow friend={friend} />;
              return (
                <DriverRow
                  driver={user}
                  detail="Open profile"
                  onPress={() => router.push(`/u/${user.id}`)}
                />
              );
            }}
          />
        )
      }
    </Loaded>
  );
}
