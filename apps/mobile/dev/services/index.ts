import type { Services } from '@/lib/services/types';

import { API_URL_KEY } from '../storageKeys';
import { authSession } from './authSession';
import { documents } from './documents';
import { HtmlView } from './HtmlView';
import { microphone } from './microphone';
import { network } from './network';
import { notifications } from './notifications';
import { pendingFiles } from './pendingFiles';
import { photos } from './photos';
import { secureStorage } from './secureStorage';
import { systemApps } from './systemApps';
import { uploader } from './uploader';

const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:5050`;

export const browserServices: Services = {
  apiUrl: localStorage.getItem(API_URL_KEY) ?? DEFAULT_API_URL,
  authSession,
  documents,
  haptics: { playTap() {}, playSuccess() {} },
  HtmlView,
  microphone,
  network,
  notifications,
  pendingFiles,
  photos,
  secureStorage,
  systemApps,
  uploader,
};
