import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShippingSheet } from '@/components/shop/ShippingSheet';
import { Card, ListRow } from '@/components/ui';

/** States payment methods and delivery restrictions before checkout starts (BGB §312j(1)). */
export function ShippingRow() {
  const { t } = useTranslation('shop');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <ListRow
        icon="card-outline"
        title={t('shipping.title')}
        subtitle={t('shipping.payment')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ShippingSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
