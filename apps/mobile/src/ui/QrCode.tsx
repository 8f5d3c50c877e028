import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RADIUS } from './theme';

/** Black on white in both themes, with the margin that scanners need. */
export function QrCode({ url, size = 240 }: { url: string; size?: number }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label="QR code"
      style={{ alignSelf: 'center', padding: 24, borderRadius: RADIUS, backgroundColor: '#FFFFFF' }}
    >
      <QRCode value={url} size={size} />
    </View>
  );
}
