import type { Schemas } from '@cranny/api-client';
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { createEmailSchema, createLineSchema } from '@/lib/addresses/schema';
import { callApi } from '@/lib/api/client';
import { i18n } from '@/lib/i18n';

import { getOrderParams, invalidateOrders } from './queries';

export type OrderLookup = Schemas['OrderLookupIn'];

/** The user's own order by id, or any order by its number and e-mail address. */
export type OrderReference = { orderId: string } | OrderLookup;

export function createLookupSchema() {
  return z.object({
    orderNumber: z.string().trim().min(1, i18n.t('orders:withdrawal.orderNumberError')),
    orderEmail: createEmailSchema(),
  });
}

export function createWithdrawalSchema() {
  return z.object({
    name: createLineSchema('name'),
    receiptEmail: createEmailSchema(),
    quantities: z
      .array(z.number())
      .refine(
        (quantities) => quantities.some((quantity) => quantity > 0),
        i18n.t('orders:withdrawal.nothingSelected'),
      ),
  });
}

export function useOrderLookupMutation() {
  return useMutation({
    mutationFn: (body: OrderLookup) => callApi((api) => api.POST('/withdrawals/lookup', { body })),
  });
}

export function useWithdrawalMutation(reference: OrderReference) {
  return useMutation({
    mutationFn: (body: Schemas['WithdrawalIn']) =>
      callApi((api) =>
        'orderId' in reference
          ? api.POST('/orders/{order_id}/withdrawals', {
              ...getOrderParams(reference.orderId),
              body,
            })
          : api.POST('/withdrawals', { body: { ...reference, ...body } }),
      ),
    onSuccess: () => void invalidateOrders(),
  });
}
