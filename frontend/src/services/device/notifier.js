import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'alerts';

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android reports "denied" before it has ever asked, so `status` cannot tell the two apart.
function stateOf({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** The phone's own notifications. None of them passes through a push service. */
export const notifier = {
  permission: async () => stateOf(await Notifications.getPermissionsAsync()),
  requestPermission: async () => stateOf(await Notifications.requestPermissionsAsync()),

  /** Shows a notification now, or `at` an instant, in place of any other with its `id`. */
  async post({ id, title, body, target, channelName, at }) {
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const when = at && {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(at),
    };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: { channelId: CHANNEL_ID, ...when },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Hands on the `target` of each tapped notification, the one that opened the app included. */
  onTap(listener) {
    function handOn(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handOn);
    // The native side sends a tap's event once, even if nobody listens yet, and keeps the tap until
    // it is cleared. Asking after subscribing leaves no moment in which one can be missed.
    const opening = Notifications.getLastNotificationResponse();
    if (opening) handOn(opening);
    return () => subscription.remove();
  },
};
