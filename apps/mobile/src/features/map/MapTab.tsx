import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { useIsWide } from '../../ui/theme';
import { ProfileButton } from '../profile/ProfileButton';
import { InView } from './InView';
import { MapScreen } from './MapScreen';

/** In a wide window the map is already beside the panel, so the tab lists what is on it. */
export function MapTab(): ReactNode {
  const [wide, focused] = [useIsWide(), useIsFocused()];
  if (!wide) return <MapScreen visible={focused} />;
  return (
    <Screen title="In view" action={<ProfileButton />}>
      <InView />
    </Screen>
  );
}
