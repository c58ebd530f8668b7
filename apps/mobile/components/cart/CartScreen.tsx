import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  ListCard,
  LoadingRegion,
  Screen,
  ScreenScroll,
  Skeleton,
  StackHeader,
  Text,
} from '@/components/ui';
import { useQuote } from '@/lib/cart/quote';
import { useCartStore, type CartLine } from '@/lib/cart/store';
import { useIsOnline } from '@/lib/query/connectivity';
import { usePullToRefresh } from '@/lib/query/usePullToRefresh';
import { radius } from '@/lib/theme';

import { CartLineRow } from './CartLineRow';
import { EmptyCart } from './EmptyCart';
import { FreeShippingProgress } from './FreeShippingProgress';
import { QuoteStatus } from './QuoteStatus';
import { ShippingRow } from './ShippingRow';
import { Totals } from './Totals';
import { UnpaidOrderNotice } from './UnpaidOrderNotice';

export function CartScreen() {
  const { t } = useTranslation();
  const lines = useCartStore((state) => state.lines);
  return (
    <Screen>
      <StackHeader title={t('cart')} />
      {lines.length === 0 ? <EmptyCart /> : <CartContent lines={lines} />}
    </Screen>
  );
}

function CartContent({ lines }: { lines: CartLine[] }) {
  const { t } = useTranslation('cart');
  const { quote, isCurrent, error, refetch } = useQuote();
  const refresh = usePullToRefresh(refetch);
  const isQuoteUnavailable = !useIsOnline() || error !== null;
  return (
    <>
      <ScreenScroll refresh={refresh}>
        <QuoteStatus error={error} onRetry={refetch} />
        <UnpaidOrderNotice />
        {quote && !isQuoteUnavailable && <FreeShippingProgress quote={quote} />}
        <ListCard>
          {lines.map((line) => (
            <CartLineRow
              key={line.variantId}
              line={line}
              quoteLine={quote?.lines.find(({ variantId }) => variantId === line.variantId)}
            />
          ))}
        </ListCard>
        {quote && (
          <Totals
            totals={quote}
            isStale={!isCurrent}
            caption={isQuoteUnavailable ? t('lastQuote') : undefined}
          />
        )}
        {!quote && !isQuoteUnavailable && (
          <LoadingRegion>
            <Skeleton height={140} borderRadius={radius.card} />
          </LoadingRegion>
        )}
        <ShippingRow />
      </ScreenScroll>
      <ActionBar isStacked>
        {isCurrent && !quote?.isOrderable && (
          <Text variant="caption" color="danger" align="center">
            {t('notOrderable')}
          </Text>
        )}
        <Button
          label={t('checkOut')}
          disabled={isQuoteUnavailable || !quote?.isOrderable}
          onPress={() => router.navigate('/checkout')}
        />
      </ActionBar>
    </>
  );
}
