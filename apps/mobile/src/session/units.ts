import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { readStored, store } from '../platform/storage';
import type { Units } from '../ui/format';

const UNITS = 'units';

/** Where road signs are in miles. Browsers report a region but no measurement system. */
const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

function phoneUnits(): Units {
  const [{ measurementSystem, regionCode }] = getLocales();
  const miles = measurementSystem
    ? measurementSystem !== 'metric'
    : MILE_REGIONS.includes(regionCode ?? '');
  return miles ? 'imperial' : 'metric';
}

export const useUnits = create<Units>(() => (readStored(UNITS) as Units | null) ?? phoneUnits());

export function chooseUnits(units: Units): void {
  useUnits.setState(units, true);
  void store(UNITS, units);
}
