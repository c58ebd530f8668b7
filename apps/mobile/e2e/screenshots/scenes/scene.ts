import type { PermissionName } from '../../../dev/storageKeys';
import type { Seed } from '../seed';
import type { Step } from '../steps';

export const UNMATCHED_QUERY = 'xyzzy';
export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const NETWORK_STATES = ['loading', 'error', 'offline'] as const;

export type Scene = {
  name: string;
  path: string | ((records: Seed['records']) => string);
  /** The default is the member. A scene that changes data on the server needs a new guest. */
  user?: keyof Seed['tokens'] | 'newGuest';
  /** Applies to every API request, from a start with an empty cache. */
  network?: (typeof NETWORK_STATES)[number];
  /** Replaces the response body of these API paths. */
  responses?: Record<string, unknown>;
  deniedPermission?: PermissionName;
  steps?: Step[];
  /** The steps leave a request unanswered. */
  hasPendingRequest?: boolean;
  /** The maximum number of screenfuls to capture of scrolling content, at the default text size. */
  pageCount?: number;
};

/** The scene, followed by its loading, error and offline states. */
export function addNetworkStates(scene: Scene): Scene[] {
  const { name, path } = scene;
  return [
    scene,
    ...NETWORK_STATES.map((network) => ({ name: `${name}-${network}`, path, network })),
  ];
}
