import type { Address, Order, QuotedItem, ShippingCountry, Variant } from '@cranny/api-client';

import type { CartLine } from '@/lib/cart/store';

export const ADDRESS: Address = {
  name: 'Test Buyer',
  street: 'Teststraße 1',
  postcode: '10115',
  city: 'Berlin',
  country: 'DE',
};

export function createCountry(overrides: Partial<ShippingCountry> = {}): ShippingCountry {
  return {
    code: 'DE',
    name: 'Germany',
    postcodePattern: '^(?:DE?-?)?([0-9]{5})$',
    postcodeExample: '10115',
    minDeliveryDays: 2,
    maxDeliveryDays: 4,
    ...overrides,
  };
}

export function createItem(overrides: Partial<Variant> = {}): QuotedItem {
  const variant: Variant = {
    id: 'moth-trap-2',
    productId: 'moth-trap',
    sizeLabel: '2 traps',
    contentAmount: 2,
    contentUnit: 'piece',
    priceCents: 600,
    salePriceCents: null,
    basePriceUnit: 'piece',
    stock: 100,
    effectivePriceCents: 600,
    basePrices: [{ priceCents: 300, unit: 'piece' }],
    isOnSale: false,
    referencePriceCents: null,
    discountPercent: null,
    ...overrides,
  };
  return { name: 'Moth trap', imageUrl: null, biocideNotice: null, variant };
}

export function createCartLine(quantity = 1, item = createItem()): CartLine {
  return { variantId: item.variant.id, quantity, item };
}

export function createOrder(overrides: Partial<Order> = {}): Order {
  const createdAt = '2026-05-04T10:00:00Z';
  return {
    id: 'order-1',
    userId: 'user-1',
    number: 'CR-23456-789AB',
    lines: [
      {
        variantId: 'moth-trap-2',
        productId: 'moth-trap',
        name: 'Moth trap',
        sizeLabel: '2 traps',
        imageUrl: null,
        biocideNotice: null,
        quantity: 2,
        unitPriceCents: 600,
        lineTotalCents: 1200,
        withdrawableQuantity: 0,
      },
    ],
    subtotalCents: 1200,
    shippingCents: 495,
    totalCents: 1695,
    vatCents: 271,
    address: ADDRESS,
    email: 'buyer@example.com',
    status: 'pending_payment',
    timeline: [{ status: 'pending_payment', changedAt: createdAt }],
    cancellationReason: null,
    reservedUntil: null,
    paymentRef: null,
    trackingNo: null,
    refunds: [],
    withdrawals: [],
    canPay: true,
    canCancel: true,
    canWithdraw: false,
    createdAt,
    ...overrides,
  };
}
