import type { SystemApps } from '@/lib/services/types';

// A browser lacks these apps, so an alert shows what the phone would open. Tests read it.
export const systemApps: SystemApps = {
  openSettings: async () => alert('Settings'),
  dialNumber: async (phoneNumber) => alert(`Dial ${phoneNumber}`),
  shareText: async (text) => alert(`Share ${text}`),
  async openWebPage(url) {
    window.open(url, '_blank', 'noopener');
  },
};
