import type { Plan } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';

import { ProductRows } from '@/components/shop/ProductRows';
import { Notice, Section, Text } from '@/components/ui';

export function ProductsSection({ plan }: { plan: Plan }) {
  const { t } = useTranslation('plan');
  return (
    <Section title={t('sections.products')}>
      {plan.productNote && <Text color="textMuted">{plan.productNote}</Text>}
      {plan.productIds.length > 0 && <ProductRows productIds={plan.productIds} />}
      {plan.excludedProducts.map(({ name, reason }) => (
        <Notice key={name} icon="ban" title={t('excludedProduct', { name })} message={reason} />
      ))}
    </Section>
  );
}
