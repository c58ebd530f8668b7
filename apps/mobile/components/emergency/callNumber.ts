import { i18n } from '@/lib/i18n';
import { getServices } from '@/lib/services';
import { showToast } from '@/lib/toast';

export async function callNumber(number: string): Promise<void> {
  try {
    await getServices().systemApps.dialNumber(number);
  } catch {
    showToast(i18n.t('emergency:callFailed', { number }));
  }
}
