import type { Order } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PushOffer } from '@/components/account/PushOffer';
import { Totals } from '@/components/cart/Totals';
import { ActionBar, Button, ScreenScroll } from '@/components/ui';
import { dismissConfirmation } from '@/lib/orders/settlement';

import { AddressCard } from './AddressCard';
import { OrderLines } from './OrderLines';
import { SuccessHeader } from './SuccessHeader';

export function Confirmation({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  return (
    <>
      <ScreenScroll>
        <SuccessHeader
          title={t('confirmation.title')}
          message={t('confirmation.message', { email: order.email })}
          orderNumber={order.number}
        />
        <PushOffer />
        <OrderLines lines={order.lines} />
        <Totals totals={order} />
        {order.address && <AddressCard address={order.address} />}
      </ScreenScroll>
      <ActionBar isStacked>
        <Button label={t('confirmation.view')} onPress={dismissConfirmation} />
        <Button
          variant="link"
          size="small"
          label={t('confirmation.continue')}
          onPress={() => router.dismissTo('/shop')}
        />
      </ActionBar>
    </>
  );
}
