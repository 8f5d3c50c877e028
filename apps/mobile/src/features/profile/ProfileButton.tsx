import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '../../session/queries';
import { AvatarButton } from '../../session/UserAvatar';
import { TOUCH } from '../../ui/theme';

export function ProfileButton(): ReactNode {
  return (
    <AvatarButton
      label="Profile and garage"
      user={useMe()}
      size={TOUCH}
      onPress={() => router.navigate('/profile')}
    />
  );
}
