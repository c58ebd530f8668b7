import type { Services } from '../types';
import { getApiUrl } from './apiUrl';
import { authSession } from './authSession';
import { documents } from './documents';
import { haptics } from './haptics';
import { HtmlView } from './HtmlView';
import { microphone } from './microphone';
import { network } from './network';
import { notifications } from './notifications';
import { pendingFiles } from './pendingFiles';
import { photos } from './photos';
import { secureStorage } from './secureStorage';
import { systemApps } from './systemApps';
import { uploader } from './uploader';

export const nativeServices: Services = {
  apiUrl: getApiUrl(),
  authSession,
  documents,
  haptics,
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
