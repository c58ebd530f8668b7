import type { Services } from './types';

let services: Services | undefined;

/** An entry point or a test calls this once, before anything renders. */
export function provideServices(providedServices: Services): void {
  services = providedServices;
}

export function getServices(): Services {
  if (!services) throw new Error('getServices() was called before provideServices().');
  return services;
}
