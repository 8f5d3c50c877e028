import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '../../session/queries';
import { UserAvatar } from '../../session/UserAvatar';
import { Touchable } from '../../ui/layout';
import { TOUCH } from '../../ui/theme';

export function ProfileButton(): ReactNode {
  return (
    <Touchable label="Profile and garage" onPress={() => router.navigate('/profile')}>
      <UserAvatar user={useMe()} size={TOUCH} />
    </Touchable>
  );
}
