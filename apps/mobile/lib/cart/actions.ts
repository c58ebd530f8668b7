import type { Order, QuotedItem, Variant } from '@cranny/api-client';

import { useCartStore, type CartLine } from './store';

const MAX_QUANTITY = 20;
export const MAX_LINE_COUNT = 50;

export function getMaxQuantity(variant: Variant): number {
  return Math.min(MAX_QUANTITY, variant.stock);
}

/** Adds as much of `quantity` as the limits allow, and returns the quantity added. */
export function addToCart(item: QuotedItem, quantity: number): number {
  const { lines } = useCartStore.getState();
  const variantId = item.variant.id;
  const existingLine = lines.find((line) => line.variantId === variantId);
  const previousQuantity = existingLine?.quantity ?? 0;
  const addedQuantity = Math.min(quantity, getMaxQuantity(item.variant) - previousQuantity);
  if (addedQuantity <= 0 || (!existingLine && lines.length >= MAX_LINE_COUNT)) return 0;
  const newLine = { variantId, quantity: previousQuantity + addedQuantity, item };
  useCartStore.setState({
    lines: existingLine
      ? lines.map((line) => (line === existingLine ? newLine : line))
      : [...lines, newLine],
  });
  return addedQuantity;
}

function updateQuantities(lines: CartLine[], getQuantity: (line: CartLine) => number): CartLine[] {
  return lines
    .map((line) => ({ ...line, quantity: getQuantity(line) }))
    .filter(({ quantity }) => quantity > 0);
}

/** A `quantity` of 0 removes the line. */
export function setQuantity(variantId: string, quantity: number): void {
  useCartStore.setState(({ lines }) => ({
    lines: updateQuantities(lines, (line) =>
      line.variantId === variantId ? quantity : line.quantity,
    ),
  }));
}

/** Subtracts the ordered quantities, which keeps whatever was added after ordering. */
export function completePendingOrder(order: Order): void {
  const orderedQuantities = new Map(order.lines.map((line) => [line.variantId, line.quantity]));
  useCartStore.setState(({ lines }) => ({
    lines: updateQuantities(
      lines,
      (line) => line.quantity - (orderedQuantities.get(line.variantId) ?? 0),
    ),
    lastQuote: null,
    pendingOrder: null,
  }));
}

/** Undoes the removal of `line`. */
export function restoreLine(line: CartLine): void {
  useCartStore.setState(({ lines }) => ({
    lines: [...lines.filter(({ variantId }) => variantId !== line.variantId), line],
  }));
}
