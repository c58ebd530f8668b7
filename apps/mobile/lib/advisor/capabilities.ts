import type { Capabilities } from '@cranny/api-client';
import { useQuery } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Language } from '@/lib/settings';

export function useCapabilitiesQuery() {
  return useQuery({
    queryKey: ['capabilities'],
    queryFn: () => callApi((api) => api.GET('/capabilities')),
  });
}

export function getDictationSupport(
  capabilities: Capabilities,
  language: Language,
  hasHostedConsent: boolean,
): 'supported' | 'needsConsent' | 'unsupported' {
  if (capabilities.transcriptionLanguages.includes(language)) return 'supported';
  if (!capabilities.hostedTranscriptionLanguages.includes(language)) return 'unsupported';
  return hasHostedConsent ? 'supported' : 'needsConsent';
}
