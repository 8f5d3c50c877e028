import type { VehicleType } from '@car-meet-map/contract/vehicles';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { FONTS, ringColor, themedStyles, useTheme } from './theme';

export interface AvatarProps {
  name: string;
  photoUrl?: string;
  type: VehicleType | null;
  size?: number;
  online?: boolean;
}

export function initialsOf(name: string): string {
  return name.replaceAll('_', '').slice(0, 2).toUpperCase() || '?';
}

/** The photo lies over the initials, so a slow one shows them first. */
export function Avatar({ name, photoUrl, type, size = 48, online }: AvatarProps): ReactNode {
  const styles = useStyles();
  const borderColor = ringColor(useTheme(), type);
  return (
    <View aria-hidden>
      <View style={[styles.ring, { width: size, height: size, borderColor }]}>
        <Text
          allowFontScaling={false}
          style={{ fontFamily: FONTS.display, fontSize: size * 0.38, lineHeight: size * 0.46 }}
        >
          {initialsOf(name)}
        </Text>
        {photoUrl && (
          <Image source={photoUrl} recyclingKey={photoUrl} style={StyleSheet.absoluteFill} />
        )}
      </View>
      {online && <View style={styles.online} />}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    borderWidth: 2.5,
    overflow: 'hidden',
    backgroundColor: theme.raised,
  },
  online: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 3,
    borderColor: theme.background,
    backgroundColor: theme.live,
  },
}));
