import { Stack, usePathname } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenSocket } from '../../session/account';
import { useIsGuiding } from '../../ui/navigation';
import { HeroBeside } from '../../ui/Screen';
import { PANEL_WIDTH, themedStyles, useIsWide } from '../../ui/theme';
import { RideProvider } from '../cruise/ride-context';
import { useFriendEvents } from '../friends/friend-events';
import { LiveMapProvider } from '../map/live-map-context';
import { MapScreen } from '../map/MapScreen';
import { Alerts } from '../notices/Alerts';
import { usePushes } from '../notices/push-registration';
import { PresenceProvider } from '../presence/presence-context';
import { useOfflineCopies } from './offline-copies';

/** In a wide window these screens, like guidance, put their own map in the live map's place. */
const OWN_MAP = /^\/(r|route-builder|meet-editor|move-meet|zone)\//;

export function MemberApp(): ReactNode {
  const [styles, wide, ownMap] = [useStyles(), useIsWide(), OWN_MAP.test(usePathname())];
  const besideMap = !useIsGuiding() && wide && !ownMap;
  useOpenSocket();
  useOfflineCopies();
  useFriendEvents();
  usePushes();
  return (
    <PresenceProvider>
      <RideProvider>
        <LiveMapProvider>
          <View style={styles.window}>
            <View style={besideMap ? styles.panel : styles.rest}>
              <HeroBeside value={wide && ownMap}>
                <Stack screenOptions={{ headerShown: false, contentStyle: styles.screen }} />
              </HeroBeside>
            </View>
            {besideMap && <MapScreen />}
            <Alerts />
          </View>
        </LiveMapProvider>
      </RideProvider>
    </PresenceProvider>
  );
}

const useStyles = themedStyles((theme) => ({
  window: { flex: 1, flexDirection: 'row' },
  panel: { width: PANEL_WIDTH, borderRightWidth: 1, borderColor: theme.line },
  rest: { flex: 1 },
  screen: { backgroundColor: theme.background },
}));
