export type LocationPermission = 'granted' | 'denied' | 'undetermined';
