import { provideServices } from '@/lib/services';
import type { SecureStorage, Services } from '@/lib/services/types';

function createSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** Provides the services that every test needs, plus `overrides` for the ones under test. */
export function provideTestServices(overrides: Partial<Services> = {}): Services {
  const services = {
    apiUrl: 'http://api.test',
    haptics: { playTap: jest.fn(), playSuccess: jest.fn() },
    network: { getIsOnline: async () => true, subscribe: () => () => {} },
    secureStorage: createSecureStorage(),
    ...overrides,
  } as Services;
  provideServices(services);
  return services;
}
