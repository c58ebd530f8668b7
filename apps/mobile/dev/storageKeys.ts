/** The localStorage keys through which a developer or a test configures the browser preview. */
export const API_URL_KEY = 'cranny.dev.apiUrl';

/** Its value is `granted` or `denied`. An unset permission is granted when first requested. */
export function getPermissionKey(name: PermissionName): string {
  return `cranny.dev.permission.${name}`;
}

export type PermissionName = 'camera' | 'microphone' | 'notifications';

/** A JSON array of the local notifications that a phone would have scheduled. */
export const SCHEDULED_NOTIFICATIONS_KEY = 'cranny.dev.scheduledNotifications';

/** When `true`, no pictures are stored for offline use, which spares the server 150 requests. */
export const SKIP_PICTURE_DOWNLOADS_KEY = 'cranny.dev.skipPictureDownloads';

/** The preview's push token. `/dev/push.json?to=<token>` lists the messages sent to it. */
export const PUSH_TOKEN_KEY = 'cranny.dev.pushToken';

/** The path of a tapped notification. It opens at the next start or when the window gets focus. */
export const TAPPED_PATH_KEY = 'cranny.dev.tappedPath';

/** The system's font scale, such as `2`. It applies at the next start or window resize. */
export const FONT_SCALE_KEY = 'cranny.dev.fontScale';
