import type { Me } from '@car-meet-map/contract/users';
import type { ReactNode } from 'react';
import { Avatar, type AvatarProps } from '../ui/Avatar';
import { useAccount } from './account';

interface Props extends Pick<AvatarProps, 'size' | 'online'> {
  user: Pick<Me, 'username' | 'photo_url' | 'vehicle_type'>;
}

export function UserAvatar({ user, ...rest }: Props): ReactNode {
  const { api } = useAccount();
  const photoUrl = user.photo_url ? api.url(user.photo_url) : undefined;
  return (
    <Avatar name={user.username ?? ''} photoUrl={photoUrl} type={user.vehicle_type} {...rest} />
  );
}
