import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { onSessionEnd } from '@/core/auth/session';
import { deviceMemory, memoryKey } from '@/core/device/device-memory';
import { i18n } from '@/core/i18n/i18n';
import { announceInApp, type Announcement, type Notifier } from './announcement';

// Only local notifications are used here. Asking for a remote token would throw in Expo Go.

const CHANNEL = 'orders';
const ASKED = memoryKey('device', 'asked-to-notify');

// Without a handler, a notification raised while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// They name the user's orders, and would stay in the tray for whoever signs in next.
onSessionEnd(() => void Notifications.dismissAllNotificationsAsync());

/** Android shows neither its permission prompt nor a banner without a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('orders:push.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** False when the user does not allow it. */
async function raise({ orderId, title, body }: Announcement): Promise<boolean> {
  if (!(await Notifications.getPermissionsAsync()).granted) return false;
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    // Each status of an order takes the place of the one before.
    identifier: orderId,
    content: { title, body, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
  return true;
}

export const notifier: Notifier = {
  async announce(announcement) {
    const raised = await raise(announcement).catch(() => false);
    if (!raised) announceInApp(announcement);
  },

  async askOnce() {
    if (deviceMemory.read(ASKED)) return;
    deviceMemory.write(ASKED, 'true');
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },

  onTap(open) {
    function follow(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      open(response.notification.request.identifier);
    }
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
