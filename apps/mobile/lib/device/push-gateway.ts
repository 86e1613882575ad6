import type { Notification } from '@foyer/domain';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { localPushGateway, type PushGateway, type PushSource } from '../realtime/push-gateway';

const channelId = 'updates';

/** The local gateway, behind the system's permission, with system alerts while the app is hidden. */
export function createPushGateway(source: PushSource): PushGateway {
  const local = localPushGateway(source);
  return {
    async register() {
      // Android 13 shows its permission prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(channelId, {
          name: 'Updates',
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const current = await Notifications.getPermissionsAsync();
      const { granted } =
        current.granted || !current.canAskAgain
          ? current
          : await Notifications.requestPermissionsAsync();
      return granted ? local.register() : null;
    },

    onReceive: (handler) =>
      local.onReceive((notification) => {
        if (AppState.currentState === 'active') return handler(notification);
        const { title, body } = notification;
        void Notifications.scheduleNotificationAsync({
          content: { title, body, data: notification },
          trigger: Platform.OS === 'android' ? { channelId } : null,
        });
      }),

    onOpen(handler) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
        handler(response.notification.request.content.data as Notification),
      );
      return () => subscription.remove();
    },
  };
}

/** Takes this app's alerts out of the system's tray. */
export const dismissAlerts = (): Promise<void> => Notifications.dismissAllNotificationsAsync();
