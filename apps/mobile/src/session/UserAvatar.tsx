import type { Me } from '@car-meet-map/contract/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, type AvatarProps } from '../ui/Avatar';
import { Touchable } from '../ui/layout';
import { themedStyles, TOUCH } from '../ui/theme';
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

/** The button lies over the picture, whose initials are not its label. */
export function AvatarButton({
  label,
  onPress,
  ...avatar
}: Props & { label: string; onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <UserAvatar {...avatar} />
      <Touchable
        label={label}
        style={StyleSheet.absoluteFill}
        pressedStyle={styles.pressed}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
  pressed: { borderRadius: 99, backgroundColor: theme.background },
}));
