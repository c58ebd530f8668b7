import type { Schemas, Withdrawal } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, ListCard, ScreenScroll } from '@/components/ui';
import { formatDateTime } from '@/lib/format';
import { goBack } from '@/lib/navigation';

import { ItemRow } from '../ItemRow';
import { SuccessHeader } from '../SuccessHeader';

type WithdrawalReceiptProps = {
  order: Schemas['OrderLookupOut'];
  withdrawal: Withdrawal;
  email: string;
};

export function WithdrawalReceipt({ order, withdrawal, email }: WithdrawalReceiptProps) {
  const { t } = useTranslation('orders');
  const date = formatDateTime(withdrawal.createdAt);
  return (
    <>
      <ScreenScroll>
        <SuccessHeader
          title={t('withdrawal.receiptTitle')}
          message={t('withdrawal.receiptMessage', { date, email })}
          orderNumber={order.number}
        />
        <ListCard>
          {withdrawal.lines.map(({ variantId, quantity }) => {
            const line = order.lines.find((candidate) => candidate.variantId === variantId);
            return (
              line && (
                <ItemRow key={variantId} item={line} detail={`${quantity} × ${line.sizeLabel}`} />
              )
            );
          })}
        </ListCard>
      </ScreenScroll>
      <ActionBar isStacked>
        <Button label={t('withdrawal.done')} onPress={goBack} />
      </ActionBar>
    </>
  );
}
