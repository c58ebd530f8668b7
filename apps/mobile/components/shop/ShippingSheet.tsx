import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, ListSkeleton, QueryState, Sheet, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { formatDeliveryDays } from '@/lib/shop/labels';
import { useShippingQuery } from '@/lib/shop/queries';

export function ShippingSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('shop');
  const shippingQuery = useShippingQuery();
  return (
    <Sheet title={t('shipping.title')} onClose={onClose}>
      <QueryState query={shippingQuery} skeleton={<ListSkeleton />}>
        {({ shippingCents, freeShippingThresholdCents, countries }) => (
          <>
            <Text>
              {t('shipping.cost', {
                cost: formatMoney(shippingCents),
                threshold: formatMoney(freeShippingThresholdCents),
              })}{' '}
              {t('shipping.payment')}
            </Text>
            <Text variant="bodyStrong" role="heading">
              {t('shipping.countries')}
            </Text>
            <ListCard>
              {countries.map((country) => (
                <ListRow
                  key={country.code}
                  title={country.name}
                  subtitle={formatDeliveryDays(country)}
                />
              ))}
            </ListCard>
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
