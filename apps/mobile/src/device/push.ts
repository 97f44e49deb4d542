import type { Device, Notification } from '@poker/contract';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';
export type Tapped = Pick<Notification, 'id' | 'kind' | 'tournamentId'>;

// In front, the app shows its own toast from the open connection.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const readPushPermission = async (): Promise<PushPermission> =>
  (await Notifications.getPermissionsAsync()).status;

export async function askPushPermission(): Promise<void> {
  // Android asks only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Tournaments',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.requestPermissionsAsync();
}

export const openPushSettings: (() => void) | null = () => void Linking.openSettings();

/** Null in a build that belongs to no Expo project. */
export async function pushAddress(_webPushKey: string): Promise<Device | null> {
  const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
  return projectId ? { service: 'expo', token: (await Notifications.getExpoPushTokenAsync({ projectId })).data } : null;
}

export async function showLocally({ title, body, ...data }: Notification): Promise<void> {
  await Notifications.scheduleNotificationAsync({ content: { title, body, data }, trigger: { channelId: 'default' } });
}

export const clearShown = (): Promise<void> => Notifications.dismissAllNotificationsAsync();

/** Hears taps, starting with the one that launched the app. Returns the function that stops. */
export function onNotificationTap(hear: (tapped: Tapped) => void): () => void {
  function handle(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    hear(response.notification.request.content.data as Tapped);
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
