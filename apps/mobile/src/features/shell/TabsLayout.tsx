import { listFriendRequests } from '@car-meet-map/contract/friends';
import { countUnreadNotices } from '@car-meet-map/contract/notices';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRead, useReadAll } from '../../session/queries';
import { FeedIcon, FriendsIcon, MapIcon, MeetsIcon, RouteIcon, type Icon } from '../../ui/icons';
import { FONTS, useTheme } from '../../ui/theme';

const BAR_HEIGHT = 60;

export function TabsLayout(): ReactNode {
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  const waiting = useReadAll(listFriendRequests).data?.filter(
    ({ direction }) => direction === 'incoming',
  );
  const unread = useRead(countUnreadNotices).data?.count;

  const tab = (title: string, Icon: Icon): object => ({
    title,
    tabBarIcon: ({ color }: { color: string }) => <Icon color={color} size={24} />,
  });
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: theme.background },
        tabBarActiveTintColor: theme.accentText,
        tabBarInactiveTintColor: theme.quiet,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONTS.strong, fontSize: 12, lineHeight: 16 },
        tabBarBadgeStyle: {
          backgroundColor: theme.accent,
          color: theme.onAccent,
          fontFamily: FONTS.strong,
        },
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          paddingTop: 2,
          backgroundColor: theme.surface,
          borderColor: theme.line,
        },
      }}
    >
      <Tabs.Screen name="index" options={tab('Map', MapIcon)} />
      <Tabs.Screen name="meets" options={tab('Meets', MeetsIcon)} />
      <Tabs.Screen name="routes" options={tab('Routes', RouteIcon)} />
      <Tabs.Screen
        name="friends"
        options={{ ...tab('Friends', FriendsIcon), tabBarBadge: waiting?.length || undefined }}
      />
      <Tabs.Screen
        name="feed"
        options={{ ...tab('Feed', FeedIcon), tabBarBadge: unread || undefined }}
      />
    </Tabs>
  );
}
