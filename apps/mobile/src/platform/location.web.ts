import type { WatchLocation } from '@car-meet-map/client/location-tracker';
import type { LocationPermission } from './location-types';

export async function checkLocationPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

export function requestLocationPermission(): Promise<LocationPermission> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      // Only the answer to the prompt is wanted, so this does not wait for a fix.
      { maximumAge: Infinity, timeout: 1000 },
    );
  });
}

export const openLocationSettings = undefined;

export const watchLocation: WatchLocation = (onFix, onError) => {
  const id = navigator.geolocation.watchPosition(
    ({ coords: { latitude, longitude, heading, accuracy }, timestamp }) =>
      onFix({ lat: latitude, lng: longitude, heading, accuracy, time: timestamp }),
    onError,
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(id);
};
