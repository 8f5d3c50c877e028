import { create } from 'zustand';

const prefersDark = matchMedia('(prefers-color-scheme: dark)');
const schemeOf = ({ matches }: { matches: boolean }): 'dark' | 'light' =>
  matches ? 'dark' : 'light';

/** react-native-web keeps a copy in each component, and on a busy screen some miss a change. */
export const useColorScheme = create(() => schemeOf(prefersDark));

prefersDark.addEventListener('change', (query) => useColorScheme.setState(schemeOf(query), true));
