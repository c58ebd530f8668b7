import type { Order, Quote, ShippingCountry } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuoteStatus } from '@/components/cart/QuoteStatus';
import { Totals } from '@/components/cart/Totals';
import { ItemRow } from '@/components/orders/ItemRow';
import {
  Button,
  ErrorNotice,
  IconButton,
  ListCard,
  ListRow,
  Sheet,
  Text,
  Touchable,
} from '@/components/ui';
import { formatAddress } from '@/lib/addresses/format';
import { selectRequestLines, useQuote } from '@/lib/cart/quote';
import { LEGAL_PAGE_IDS } from '@/lib/legal/queries';
import { selectAddress, type CheckoutValues } from '@/lib/orders/checkoutForm';
import { usePlaceOrderMutation } from '@/lib/orders/placeOrder';
import { formatDeliveryDays, formatVariantSummary } from '@/lib/shop/labels';
import { spacing } from '@/lib/theme';

type PaymentSheetProps = {
  values: CheckoutValues;
  countries: ShippingCountry[];
  onOrdered: (order: Order) => void;
  onClose: () => void;
};

/** The summary and the order button that BGB §312j prescribes. The amount is beside the button. */
export function PaymentSheet({ values, countries, onOrdered, onClose }: PaymentSheetProps) {
  const { t } = useTranslation(['checkout', 'legal']);
  const { quote, isCurrent, error, refetch } = useQuote();
  const orderMutation = usePlaceOrderMutation();
  const country = countries.find(({ code }) => code === values.country);
  if (!quote) return null;

  function submitOrder({ lines, totalCents }: Quote) {
    const request = {
      lines: selectRequestLines(lines),
      address: selectAddress(values),
      email: values.email,
      expectedTotalCents: totalCents,
    };
    orderMutation.mutate(request, { onSuccess: onOrdered });
  }

  // The sheet would cover the pushed screen.
  function openLegalPage(id: string) {
    onClose();
    router.push(`/legal/${id}`);
  }

  return (
    <Sheet title={t('sheet.title')} onClose={onClose}>
      <View style={styles.content}>
        <ListCard>
          <ListRow
            icon="location-outline"
            title={values.name}
            subtitle={`${formatAddress(values, countries)}\n${values.email}`}
            trailing={
              <IconButton icon="create-outline" label={t('sheet.edit')} onPress={onClose} />
            }
          />
          {country && (
            <ListRow
              icon="cube-outline"
              title={t('sheet.delivery', { days: formatDeliveryDays(country) })}
              subtitle={t('sheet.payment')}
            />
          )}
        </ListCard>
        <View>
          <Text variant="caption" color="textMuted">
            {t('sheet.terms')}
          </Text>
          <View style={styles.links}>
            {LEGAL_PAGE_IDS.map((id) => (
              <Touchable
                key={id}
                role="link"
                aria-label={t(`legal:pages.${id}`)}
                onPress={() => openLegalPage(id)}
                style={styles.link}
              >
                <Text variant="captionStrong" color="link">
                  {t(`legal:shortTitles.${id}`)}
                </Text>
              </Touchable>
            ))}
          </View>
        </View>
        <ListCard>
          {quote.lines.map(
            ({ variantId, item, quantity, lineTotalCents }) =>
              item && (
                <ItemRow
                  key={variantId}
                  item={item}
                  detail={`${quantity} × ${formatVariantSummary(item.variant)}`}
                  totalCents={lineTotalCents}
                />
              ),
          )}
        </ListCard>
        <Totals totals={quote} isStale={!isCurrent} />
        <QuoteStatus error={error} onRetry={refetch} />
        <ErrorNotice error={orderMutation.error} />
        {quote.isOrderable || orderMutation.isPending ? (
          <Button
            label={t('sheet.order')}
            disabled={!isCurrent}
            isLoading={orderMutation.isPending}
            onPress={() => submitOrder(quote)}
          />
        ) : (
          <Button label={t('reviewCart')} onPress={() => router.dismissTo('/cart')} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  link: { justifyContent: 'center' },
});
