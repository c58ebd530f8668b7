import type { Address } from '@cranny/api-client';

import { Card, ListRow } from '@/components/ui';
import { formatAddress } from '@/lib/addresses/format';
import { useShippingQuery } from '@/lib/shop/queries';

export function AddressCard({ address }: { address: Address }) {
  const countries = useShippingQuery().data?.countries;
  return (
    <Card>
      <ListRow
        icon="location-outline"
        title={address.name}
        subtitle={formatAddress(address, countries)}
      />
    </Card>
  );
}
