import type { WatchLocation } from '@car-meet-map/client/location-tracker';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { LocationPermission } from './location-types';

export async function checkLocationPermission(): Promise<LocationPermission> {
  return (await Location.getForegroundPermissionsAsync()).status;
}

/** Only ever "while using the app". */
export async function requestLocationPermission(): Promise<LocationPermission> {
  return (await Location.requestForegroundPermissionsAsync()).status;
}

/** Undefined where an app cannot open the settings. */
export const openLocationSettings: (() => void) | undefined = () => void Linking.openSettings();

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 1000,
  distanceInterval: 3,
  // Android's offer of better accuracy counts as leaving the app. Coming back from "No thanks"
  // would start the receiver, and so the offer, again without end.
  mayShowUserSettingsDialog: false,
};

export const watchLocation: WatchLocation = (onFix, onError) => {
  let stopped = false;
  const fail = (): undefined => void (stopped || onError());
  const starting = Location.watchPositionAsync(
    WATCH_OPTIONS,
    ({ coords: { latitude, longitude, heading, accuracy }, timestamp }) => {
      if (stopped) return;
      // iOS reports an unknown heading as -1.
      const course = heading !== null && heading >= 0 ? heading : null;
      onFix({ lat: latitude, lng: longitude, heading: course, accuracy, time: timestamp });
    },
    fail,
  ).catch(fail);
  // With location switched off, a watch may start well and then say nothing.
  Location.hasServicesEnabledAsync().then((enabled) => enabled || fail(), fail);

  return () => {
    stopped = true;
    void starting.then((subscription) => subscription?.remove());
  };
};
