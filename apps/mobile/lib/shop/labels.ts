import type { ShippingCountry, Variant } from '@cranny/api-client';

import { formatMoney } from '@/lib/format';
import { i18n } from '@/lib/i18n';

export function formatBasePrices(basePrices: Variant['basePrices']): string {
  return basePrices
    .map(({ priceCents, unit }) => `${formatMoney(priceCents)}/${i18n.t(`shop:units.${unit}`)}`)
    .join(' · ');
}

export function formatDeliveryDays({ minDeliveryDays, maxDeliveryDays }: ShippingCountry): string {
  return i18n.t('shop:shipping.days', { min: minDeliveryDays, max: maxDeliveryDays });
}

/** The size, the price and the legal base price, on one line. */
export function formatVariantSummary({ sizeLabel, effectivePriceCents, basePrices }: Variant) {
  const summary = `${sizeLabel} · ${formatMoney(effectivePriceCents)}`;
  return basePrices.length > 0
    ? `${summary} (${formatBasePrices(basePrices.slice(0, 1))})`
    : summary;
}
