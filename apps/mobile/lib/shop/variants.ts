import type { Product, Variant } from '@cranny/api-client';

/** The variant with `variantId`, or else the product's default variant. */
export function selectVariant(product: Product, variantId?: string): Variant {
  const findVariant = (id?: string) => product.variants.find((variant) => variant.id === id);
  const variant = findVariant(variantId) ?? findVariant(product.defaultVariantId);
  if (!variant) throw new Error(`Product ${product.id} lacks its default variant.`);
  return variant;
}
