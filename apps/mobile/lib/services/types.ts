import type { ComponentType } from 'react';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  get(): Promise<PermissionState>;
  /** Shows the system prompt if the system still allows it. */
  request(): Promise<PermissionState>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Network {
  getIsOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Haptics {
  playTap(): void;
  playSuccess(): void;
}

/** Other apps that this one hands over to. */
export interface SystemApps {
  openSettings(): Promise<void>;
  dialNumber(phoneNumber: string): Promise<void>;
  /** Resolves when the page has opened (Android) or closed (iOS). */
  openWebPage(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** A browser that shows a provider's page, such as the payment form, and returns to the app. */
export interface AuthSession {
  /** Resolves when the page links to the app's route `returnPath`, or when the user closes it. */
  open(url: string, returnPath: string): Promise<void>;
}

export interface Photos {
  cameraPermission: Permission;
  /** The picker methods resolve to temporary file URIs, and to none when the user cancels. */
  takePhoto(): Promise<string[]>;
  pickPhotos(maxCount: number): Promise<string[]>;
  /** The result of a picker during which Android restarted the app. */
  getPendingPhotos(): Promise<string[]>;
  /** Writes an upright JPEG without metadata, within the upload limits, and returns its URI. */
  encodeForUpload(uri: string): Promise<string>;
}

export interface Recorder {
  start(): Promise<void>;
  /** Resolves to the recording's file URI, or to null when no audio was captured. */
  stop(): Promise<string | null>;
  /** The current input level in dBFS. */
  getLevel(): number;
}

export interface Microphone {
  permission: Permission;
  /** A React hook: the recorder is released when the calling component unmounts. */
  useRecorder(): Recorder;
  deleteRecording(uri: string): void;
}

/** Photos that wait for upload. They are addressed by name, since app updates change the path. */
export interface PendingFiles {
  /** Moves a temporary file into durable storage. */
  save(name: string, temporaryUri: string): Promise<void>;
  /** Resolves to null when the file is missing. */
  getUri(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

export type UploadRequest = {
  url: string;
  fileUri: string;
  mimeType: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress?: (fraction: number) => void;
};

export interface Uploader {
  /** Posts the multipart field `file`. Rejects only when no response arrives. */
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
}

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  date: Date;
  /** The route that a tap opens. */
  path: string;
};

export type PushTarget = { pushToken: string; platform: 'ios' | 'android' };

export interface Notifications {
  permission: Permission;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification that has the same `id`. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes the app's delivered notifications from the notification centre. */
  dismissAll(): Promise<void>;
  /** False in Expo Go and in a build without an EAS project id. */
  isPushSupported: boolean;
  /** Needs the permission and a connection. */
  getPushTarget(): Promise<PushTarget>;
  /**
   * Reports the unvalidated `path` of each tapped notification once, including the one that
   * launched the app. Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (path: unknown) => void): () => void;
}

/** `exports` is temporary storage, which the system may empty. The others are durable. */
export type DocumentDirectory = 'ebooks' | 'pictures' | 'exports';

export type DownloadRequest = {
  url: string;
  directory: DocumentDirectory;
  name: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** `totalBytes` is not positive when the response has no Content-Length. */
  onProgress?: (progress: { bytesWritten: number; totalBytes: number }) => void;
};

/** Downloaded files. A URI is valid for one run of the app, since updates change the path. */
export interface Documents {
  /** Resolves to the file's URI. A failure leaves an earlier file of that name unchanged. */
  download(request: DownloadRequest): Promise<string>;
  /** Resolves to the URI of each file, by name. */
  list(directory: DocumentDirectory): Promise<Record<string, string>>;
  remove(directory: DocumentDirectory, name: string): Promise<void>;
  clear(directory: DocumentDirectory): Promise<void>;
  readBase64(uri: string): Promise<string>;
  /** Shows the file in the system's viewer. */
  open(uri: string, mimeType: string): Promise<void>;
  share(uri: string, mimeType: string): Promise<void>;
}

export type HtmlViewProps = {
  /** A complete document. Its scripts do not run. */
  html: string;
  /** The accessible name. */
  label: string;
  /** Receives a path for a relative link and a URL otherwise. The view itself never navigates. */
  onLinkPress: (href: string) => void;
};

/** Everything that the app needs from the device. Each entry point supplies one implementation. */
export interface Services {
  apiUrl: string;
  authSession: AuthSession;
  documents: Documents;
  haptics: Haptics;
  HtmlView: ComponentType<HtmlViewProps>;
  microphone: Microphone;
  network: Network;
  notifications: Notifications;
  pendingFiles: PendingFiles;
  photos: Photos;
  secureStorage: SecureStorage;
  systemApps: SystemApps;
  uploader: Uploader;
}
