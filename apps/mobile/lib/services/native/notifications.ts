import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n';

import type { Notifications } from '../types';
import { createPermission } from './permission';

const REMINDER_CHANNEL_ID = 'reminders';
/** The channel that the server's push messages name, and the `defaultChannel` in app.json. */
const PUSH_CHANNEL_ID = 'default';

const projectId: string | undefined =
  Constants.expoConfig?.extra?.eas?.projectId ?? Constants.easConfig?.projectId;

// Without a handler, a notification that arrives while the app is open is discarded.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Creates the Android channels, or renames them to the current language. */
async function updateChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: i18n.t('notifications:channels.reminders'),
    importance: AndroidImportance.DEFAULT,
  });
  await setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: i18n.t('notifications:channels.push'),
    importance: AndroidImportance.DEFAULT,
  });
}

export const notifications: Notifications = {
  permission: createPermission('notifications', getPermissionsAsync, async () => {
    // Android 13 and later show the prompt only once a channel exists.
    await updateChannels();
    return requestPermissionsAsync();
  }),
  async listScheduledIds() {
    return (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  },
  async schedule({ id, title, body, date, path }) {
    await updateChannels();
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: REMINDER_CHANNEL_ID },
    });
  },
  cancel: cancelScheduledNotificationAsync,
  dismissAll: dismissAllNotificationsAsync,
  isPushSupported: projectId !== undefined && !isRunningInExpoGo(),
  async getPushTarget() {
    await updateChannels();
    const { data: pushToken } = await getExpoPushTokenAsync({ projectId });
    return { pushToken, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
  subscribeToTaps(listener) {
    function handleResponse({ notification }: NotificationResponse) {
      // Otherwise the next subscription would report this tap again.
      clearLastNotificationResponse();
      listener(notification.request.content.data?.path);
    }

    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
