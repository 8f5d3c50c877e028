import {
  acceptFriendRequest,
  declineFriendRequest,
  removeFriend,
  withdrawFriendRequest,
  type Friend,
  type FriendRequest,
} from '@car-meet-map/contract/friends';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { WriteFailure } from '../../session/feedback';
import { useWrite } from '../../session/writes';
import { Button, IconButton } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { formatAge, joinFacts } from '../../ui/format';
import { CloseIcon, MoreIcon, NavigateIcon } from '../../ui/icons';
import { Card } from '../../ui/layout';
import { openDirections } from '../../platform/directions';
import { useDistanceTo } from '../presence/presence-context';
import { DriverRow } from '../profile/DriverRow';
import { FRIENDSHIPS } from './friend-events';

const REFRESH = { refreshes: FRIENDSHIPS };

function describeWhereabouts({ hidden, online, last_seen }: Friend, now: number): string {
  if (hidden) return 'Hidden';
  if (online) return 'Live now';
  return last_seen ? `Last seen ${formatAge(last_seen.updated_at, now)}` : 'Not seen yet';
}

export function FriendRow({ friend, now }: { friend: Friend; now: number }): ReactNode {
  const { id, username, online, last_seen } = friend;
  const [asking, setAsking] = useState(false);
  const removing = useWrite(removeFriend, REFRESH);
  const detail = joinFacts(describeWhereabouts(friend, now), useDistanceTo(last_seen));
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
      {asking && (
        <Dialog
          title={username}
          body="Removing a friend hides what only friends see, both ways, at once. They aren't told."
          onClose={() => setAsking(false)}
        >
          <WriteFailure failure={removing.failure} />
          <Button
            kind="danger"
            label="Remove friend"
            busy={removing.busy}
            onPress={() => removing.send({ params: { userId: id } })}
          />
        </Dialog>
      )}
    </DriverRow>
  );
}

export function RequestRow({
  request: { id, user, direction },
}: {
  request: FriendRequest;
}): ReactNode {
  const incoming = direction === 'incoming';
  const input = { params: { requestId: id } };
  const accepting = useWrite(acceptFriendRequest, REFRESH);
  const dropping = useWrite(incoming ? declineFriendRequest : withdrawFriendRequest, REFRESH);
  return (
    <Card gap={0} style={{ paddingVertical: 4, marginBottom: 8 }}>
      <DriverRow
        driver={user}
        detail={incoming ? 'Wants to be friends' : 'Request pending'}
        onPress={() => router.push(`/u/${user.id}`)}
      >
        <IconButton
          icon={CloseIcon}
          label={`${incoming ? 'Decline' : 'Withdraw request to'} ${user.username}`}
          onPress={() => dropping.send(input)}
        />
        {incoming && (
          <Button
            compact
            label={`Accept ${user.username}`}
            text="Accept"
            busy={accepting.busy}
            onPress={() => accepting.send(input)}
          />
        )}
      </DriverRow>
      <WriteFailure failure={accepting.failure ?? dropping.failure} />
    </Card>
  );
}
