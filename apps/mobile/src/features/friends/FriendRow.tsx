import { listFriends, removeFriend, type Friend } from '@car-meet-map/contract/friends';
import { listPings, mutePings, unmutePings } from '@car-meet-map/contract/pings';
import { PRESENCE_EXPIRY_MS } from '@car-meet-map/contract/presence';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { openDirections } from '../../platform/directions';
import { WriteFailure } from '../../session/feedback';
import { useWrite } from '../../session/writes';
import { Button, IconButton } from '../../ui/Button';
import { useNow } from '../../ui/clock';
import { Dialog } from '../../ui/Dialog';
import { formatAge, joinFacts } from '../../ui/format';
import { MoreIcon, NavigateIcon } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { shortPlace } from '../meets/wording';
import { useDistanceTo } from '../presence/presence-context';
import { DriverRow } from '../profile/DriverRow';
import { FRIENDSHIPS } from './friend-events';

/** Navigate leads to the last position, so its age shows whenever it is not current. */
function describeWhereabouts({ hidden, online, last_seen }: Friend, now: number): string {
  if (hidden) return 'Hidden';
  if (!last_seen) return online ? 'Live now' : 'Not seen yet';
  const seen = `Last seen ${formatAge(last_seen.updated_at, now)}`;
  if (!online) return seen;
  return now - Date.parse(last_seen.updated_at) < PRESENCE_EXPIRY_MS
    ? 'Live now'
    : joinFacts('Live', seen);
}

export function FriendRow({ friend }: { friend: Friend }): ReactNode {
  const { id, username, online, last_seen, place_label } = friend;
  const [asking, setAsking] = useState(false);
  const detail = joinFacts(
    describeWhereabouts(friend, useNow()),
    place_label && shortPlace(place_label),
    useDistanceTo(last_seen),
  );
  return (
    <DriverRow
      driver={friend}
      detail={detail}
      online={online}
      onPress={() => router.push(`/u/${id}`)}
    >
      {last_seen && (
        <IconButton
          icon={NavigateIcon}
          label={`Navigate to ${username}`}
          onPress={() => void openDirections(last_seen)}
        />
      )}
      <IconButton
        plain
        icon={MoreIcon}
        label={`More about ${username}`}
        onPress={() => setAsking(true)}
      />
      {asking && <FriendMenu friend={friend} onClose={() => setAsking(false)} />}
    </DriverRow>
  );
}

function FriendMenu({
  friend: { id, username, muted },
  onClose,
}: {
  friend: Friend;
  onClose(): void;
}): ReactNode {
  const input = { params: { userId: id } };
  const muting = useWrite(muted ? unmutePings : mutePings, {
    refreshes: [listFriends, listPings],
    onDone: onClose,
  });
  const removing = useWrite(removeFriend, { refreshes: FRIENDSHIPS });
  return (
    <Dialog title={username} onClose={onClose}>
      <WriteFailure failure={muting.failure ?? removing.failure} />
      <Button
        label={muted ? 'Unmute their pings' : 'Mute their pings'}
        busy={muting.busy}
        onPress={() => muting.send(input)}
      />
      <Text variant="small">
        Removing a friend hides what only friends see, both ways, at once. They aren't told of
        either.
      </Text>
      <Button
        kind="danger"
        label="Remove friend"
        busy={removing.busy}
        onPress={() => removing.send(input)}
      />
    </Dialog>
  );
}
