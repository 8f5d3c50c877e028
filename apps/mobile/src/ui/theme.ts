import type { VehicleType } from '@car-meet-map/contract/vehicles';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useColorScheme } from '../platform/color-scheme';

export interface Theme {
  name: 'dark' | 'light';
  background: string;
  surface: string;
  raised: string;
  line: string;
  text: string;
  quiet: string;
  accent: string;
  onAccent: string;
  /** The accent where it is text or an icon, and must contrast with the background. */
  accentText: string;
  live: string;
  error: string;
  me: string;
  scrim: string;
  types: Record<VehicleType, string>;
}

/** The same in both themes. */
export const ACCENT = '#FFC53D';
export const DETOUR = '#3D8BF2';
export const PATH_EDGE = '#2A3340';

const DARK: Theme = {
  name: 'dark',
  background: '#0B0E13',
  surface: '#151A22',
  raised: '#1E2530',
  line: '#2A3340',
  text: '#F2F5F9',
  quiet: '#9AA6B6',
  accent: ACCENT,
  onAccent: '#14110A',
  accentText: ACCENT,
  live: '#3DDC97',
  error: '#FF7A7A',
  me: '#5AA9FF',
  scrim: '#000000A6',
  types: {
    JDM: '#FF6B8B',
    Euro: '#5AA9FF',
    Muscle: '#FF9152',
    EV: '#3DDC97',
    Bike: '#B592FF',
    Truck: '#D8C39A',
  },
};

const LIGHT: Theme = {
  name: 'light',
  background: '#F4F6F9',
  surface: '#FFFFFF',
  raised: '#EDF0F5',
  line: '#D9DFE7',
  text: '#11161E',
  quiet: '#525E6E',
  accent: ACCENT,
  onAccent: '#14110A',
  accentText: '#835600',
  live: '#086B41',
  error: '#B3202A',
  me: '#1259B5',
  scrim: '#11161E80',
  types: {
    JDM: '#B01C45',
    Euro: '#1259B5',
    Muscle: '#9E4005',
    EV: '#086B41',
    Bike: '#6336C4',
    Truck: '#6F571F',
  },
};

export const FONTS = {
  regular: 'Barlow_400Regular',
  strong: 'Barlow_600SemiBold',
  display: 'BarlowCondensed_600SemiBold',
};

export const GUTTER = 16;
export const RADIUS = 15;
export const TOUCH = 44;
export const DRIVING_TOUCH = 64;
export const PANEL_WIDTH = 400;

export function useTheme(): Theme {
  return useColorScheme() === 'light' ? LIGHT : DARK;
}

/** In a wide window the map fills the page, and other screens sit in a panel beside it. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 2.25 * PANEL_WIDTH;
}

/** Builds a component's styles once per theme, and returns the hook that picks between them. */
export function themedStyles<const Styles extends Parameters<typeof StyleSheet.create>[0]>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const byTheme = { dark: StyleSheet.create(build(DARK)), light: StyleSheet.create(build(LIGHT)) };
  return function useStyles() {
    return byTheme[useTheme().name];
  };
}

export function ringColor(theme: Theme, type: VehicleType | null): string {
  return type ? theme.types[type] : theme.quiet;
}
