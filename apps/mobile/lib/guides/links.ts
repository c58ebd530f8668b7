import { router } from 'expo-router';
import { Linking } from 'react-native';

import { i18n } from '@/lib/i18n';
import { getServices } from '@/lib/services';
import { showToast } from '@/lib/toast';

/** Opens a link from server content. A link with any other scheme is ignored. */
export async function openLink(href: string): Promise<void> {
  const { systemApps } = getServices();
  try {
    if (/^\/\w/.test(href)) router.push(href);
    else if (/^https?:\/\//.test(href)) await systemApps.openWebPage(href);
    else if (href.startsWith('tel:')) await systemApps.dialNumber(href.slice('tel:'.length));
    else if (href.startsWith('mailto:')) await Linking.openURL(href);
  } catch {
    showToast(i18n.t('guides:linkFailed'));
  }
}
