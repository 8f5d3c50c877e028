import type { LatLng } from '@car-meet-map/contract/geometry';
import { Linking, Platform } from 'react-native';

/** Hands over to the device's own maps app. */
export function openDirections({ lat, lng }: LatLng): Promise<void> {
  const place = `${lat.toFixed(5)},${lng.toFixed(5)}`;
  return Linking.openURL(
    Platform.select({
      ios: `maps://?daddr=${place}`,
      android: `geo:${place}?q=${place}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${place}`,
    }),
  );
}
