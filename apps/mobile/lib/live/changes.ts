import type { QueryKey } from '@tanstack/react-query';

import { accountKeys } from '@/lib/account/queries';
import { addressKeys } from '@/lib/addresses/queries';
import { appointmentKeys } from '@/lib/appointments/queries';
import { conversationKeys, IDENTIFICATIONS_KEY } from '@/lib/conversations/cache';
import { orderKeys } from '@/lib/orders/queries';
import { queryClient } from '@/lib/query/client';

/** An event holds no data, only a reason to refetch, so an echo or a repeat adds nothing twice. */
export type Change = { resource: string; id: string };

const USER_RECORD_KEYS = [
  accountKeys.user,
  addressKeys.all,
  appointmentKeys.all,
  conversationKeys.all,
  IDENTIFICATIONS_KEY,
  orderKeys.all,
];

function getAffectedKeys({ resource, id }: Change): QueryKey[] {
  switch (resource) {
    case 'account':
      // A merge adds records of every kind, and the household changes each plan.
      return USER_RECORD_KEYS;
    case 'address':
      return [addressKeys.all];
    case 'appointment':
      return [appointmentKeys.all];
    case 'conversation':
      return [conversationKeys.list, conversationKeys.messages(id), IDENTIFICATIONS_KEY];
    case 'order':
      return [orderKeys.all];
    case 'plan':
      return [conversationKeys.all, IDENTIFICATIONS_KEY];
    default:
      // A newer server can announce resources that this version does not show.
      return [];
  }
}

async function invalidateKey(queryKey: QueryKey): Promise<void> {
  const firstFetchCount = queryClient.isFetching({
    queryKey,
    predicate: ({ state }) => state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
  // react-query awaits a first fetch instead of restarting it, and its data can predate the change.
  if (firstFetchCount > 0) await queryClient.invalidateQueries({ queryKey });
}

function invalidateKeys(queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) void invalidateKey(queryKey);
}

export function applyChange(change: Change): void {
  invalidateKeys(getAffectedKeys(change));
}

/** Refetches what can have changed, or failed to load, while there was no connection. */
export function refetchMissedChanges(): void {
  void queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
  invalidateKeys(USER_RECORD_KEYS);
}
