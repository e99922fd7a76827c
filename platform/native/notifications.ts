import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  AndroidNotificationPriority,
  AndroidNotificationVisibility,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  NotificationPermission,
  NotificationRequest,
  Notifications,
} from '@/platform/notifications';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that comes due in the foreground is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  return (await getNotificationChannelAsync(CHANNEL_ID))?.importance === AndroidImportance.NONE;
}

/**
 * From Android 13, `status` is `denied` before the first prompt too, and `granted` can be true
 * while notifications are disabled.
 */
async function toPermission({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): Promise<NotificationPermission> {
  if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function scheduleRequest({
  identifier,
  text,
  triggerAtMs,
}: NotificationRequest): Promise<void> {
  await scheduleNotificationAsync({
    identifier,
    // iOS lists a date trigger as an interval without its start, so `data` carries the instant.
    content: { body: text, data: { triggerAtMs }, priority: AndroidNotificationPriority.HIGH },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggerAtMs, channelId: CHANNEL_ID },
  });
}

let areAlarmsRegistered = Platform.OS !== 'android';

/** A force stop removes the app's Android alarms, but the library still lists their requests. */
async function registerAlarmsOnce(requests: NotificationRequest[]): Promise<void> {
  if (areAlarmsRegistered) return;
  const futureRequests = requests.filter(({ triggerAtMs }) => triggerAtMs > Date.now());
  await Promise.all(futureRequests.map(scheduleRequest));
  areAlarmsRegistered = true;
}

export const notifications: Notifications = {
  async configureChannel(name) {
    if (Platform.OS !== 'android') return;
    await setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: AndroidImportance.HIGH,
      lockscreenVisibility: AndroidNotificationVisibility.PRIVATE,
    });
  },
  getPermission: async () => toPermission(await getPermissionsAsync()),
  requestPermission: async () =>
    toPermission(await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),
  async listPending() {
    const requests = (await getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
      identifier,
      text: content.body ?? '',
      triggerAtMs: Number(content.data?.triggerAtMs ?? 0),
    }));
    await registerAlarmsOnce(requests);
    return requests;
  },
  schedule: scheduleRequest,
  cancel: (identifier) => cancelScheduledNotificationAsync(identifier),
  subscribeToTaps(listener) {
    function handleResponse({ notification }: NotificationResponse): void {
      // The library keeps the last response, which the next subscriber would receive again.
      clearLastNotificationResponse();
      listener(notification.request.identifier);
    }

    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
