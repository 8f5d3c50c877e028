import { sendFriendRequest } from '@car-meet-map/contract/friends';
import type { Profile } from '@car-meet-map/contract/users';
import type { ReactNode } from 'react';
import { WriteFailure } from '../../session/feedback';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { AddFriendIcon, CheckIcon } from '../../ui/icons';
import { FRIENDSHIPS } from './friend-events';

export function FriendButton({ profile, kind }: { profile: Profile; kind?: 'primary' }): ReactNode {
  const { relationship, username } = profile;
  // Asking someone who has already asked is accepting.
  const asking = useWrite(sendFriendRequest, { refreshes: FRIENDSHIPS });

  if (relationship === 'self') return null;
  if (relationship === 'friend') return <Button disabled icon={CheckIcon} label="Friends" />;
  if (relationship === 'request_sent') return <Button disabled label="Request pending" />;
  return (
    <>
      <WriteFailure failure={asking.failure} />
      <Button
        kind={kind}
        icon={AddFriendIcon}
        label={relationship === 'none' ? 'Add friend' : 'Accept request'}
        busy={asking.busy}
        onPress={() => asking.send({ body: { username } })}
      />
    </>
  );
}
