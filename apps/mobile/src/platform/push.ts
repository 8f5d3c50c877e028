import { PUSH_CHANNEL, type PushPayload } from '@car-meet-map/contract/notices';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** With `ask`, it shows the system's question if that has not been answered yet. */
export async function getPushToken(ask: boolean): Promise<string | undefined> {
  // Android asks only once the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
      name: 'Meets and pings',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  let permission = await Notifications.getPermissionsAsync();
  if (ask && !permission.granted && permission.canAskAgain) {
    permission = await Notifications.requestPermissionsAsync();
  }
  return permission.granted ? (await Notifications.getExpoPushTokenAsync()).data : undefined;
}

/** Also reports the tap that launched the app. Returns a function that stops it. */
export function onPushTap(listener: (data: PushPayload['data']) => void): () => void {
  function report(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data as PushPayload['data']);
  }
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}

export function dismissPushes(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}
