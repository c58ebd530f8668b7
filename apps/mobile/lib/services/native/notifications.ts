import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n';

import type { Notifications } from '../types';
import { createPermission } from './permission';

const REMINDER_CHANNEL_ID = 'reminders';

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
}

export const notifications: Notifications = {
  permission: createPermission(getPermissionsAsync, async () => {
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
};
