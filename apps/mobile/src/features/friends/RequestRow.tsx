import {
  acceptFriendRequest,
  declineFriendRequest,
  withdrawFriendRequest,
  type FriendRequest,
} from '@car-meet-map/contract/friends';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { WriteFailure } from '../../session/feedback';
import { useWrite } from '../../session/writes';
import { Button, IconButton } from '../../ui/Button';
import { CloseIcon } from '../../ui/icons';
import { Card } from '../../ui/layout';
import { usePushRequest } from '../notices/push-registration';
import { DriverRow } from '../profile/DriverRow';
import { FRIENDSHIPS } from './friend-events';

const REFRESH = { refreshes: FRIENDSHIPS };

export function RequestRow({
  request: { id, user, direction },
}: {
  request: FriendRequest;
}): ReactNode {
  const incoming = direction === 'incoming';
  const input = { params: { requestId: id } };
  const accepting = useWrite(acceptFriendRequest, { ...REFRESH, onDone: usePushRequest() });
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
