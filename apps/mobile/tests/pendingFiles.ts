import type { PendingFiles } from '@/lib/services/types';

/** An in-memory `PendingFiles` whose `names` a test can fill and inspect. */
export function createPendingFiles(): PendingFiles & { names: Set<string> } {
  const names = new Set<string>();
  return {
    names,
    save: async (name) => void names.add(name),
    getUri: async (name) => (names.has(name) ? `file:///documents/${name}` : null),
    remove: async (name) => void names.delete(name),
    clear: async () => names.clear(),
  };
}
