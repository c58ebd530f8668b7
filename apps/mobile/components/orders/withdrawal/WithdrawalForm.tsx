import type { Schemas } from '@cranny/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/checkout/EmailField';
import { QuantityStepper } from '@/components/shop/QuantityStepper';
import {
  ActionBar,
  Button,
  EmptyState,
  FormTextField,
  ListCard,
  Notice,
  ScreenScroll,
  Section,
  Text,
} from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { goBack } from '@/lib/navigation';
import {
  createWithdrawalSchema,
  useWithdrawalMutation,
  type OrderReference,
} from '@/lib/orders/withdrawal';

import { ItemRow } from '../ItemRow';
import { WithdrawalReceipt } from './WithdrawalReceipt';

type WithdrawalFormProps = {
  order: Schemas['OrderLookupOut'];
  reference: OrderReference;
  name: string;
  email: string;
};

export function WithdrawalForm({ order, reference, name, email }: WithdrawalFormProps) {
  const { t } = useTranslation(['orders', 'checkout', 'common']);
  // One id for the form, so that a retry cannot withdraw twice.
  const [withdrawalId] = useState(() => randomUUID());
  const mutation = useWithdrawalMutation(reference);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createWithdrawalSchema()),
    mode: 'onTouched',
    defaultValues: {
      name,
      receiptEmail: email,
      quantities: order.lines.map((line) => line.withdrawableQuantity),
    },
  });
  const { field, fieldState } = useController({ control, name: 'quantities' });

  const submitWithdrawal = handleSubmit(({ quantities, ...sender }) => {
    const lines = order.lines
      .map(({ variantId }, index) => ({ variantId, quantity: quantities[index] ?? 0 }))
      .filter(({ quantity }) => quantity > 0);
    mutation.mutate({ id: withdrawalId, ...sender, lines });
  });

  function changeQuantity(lineIndex: number, quantity: number) {
    field.onChange(field.value.map((value, index) => (index === lineIndex ? quantity : value)));
  }

  if (mutation.isSuccess) {
    const { data, variables } = mutation;
    return <WithdrawalReceipt order={order} withdrawal={data} email={variables.receiptEmail} />;
  }
  if (!order.canWithdraw && mutation.isIdle) {
    return (
      <EmptyState
        illustration="calendar"
        title={t('withdrawal.closedTitle')}
        message={t('withdrawal.closedMessage', { number: order.number })}
        action={{ label: t('common:back'), onPress: goBack }}
      />
    );
  }
  const errorMessage =
    fieldState.error?.message ?? (mutation.error && getErrorMessage(mutation.error));
  return (
    <>
      <ScreenScroll>
        <Section title={order.number}>
          <Text color="textMuted">{t('withdrawal.formMessage')}</Text>
          <ListCard>
            {order.lines.map(
              (line, index) =>
                line.withdrawableQuantity > 0 && (
                  <ItemRow key={line.variantId} item={line} detail={line.sizeLabel}>
                    <QuantityStepper
                      name={line.name}
                      value={field.value[index] ?? 0}
                      min={0}
                      max={line.withdrawableQuantity}
                      onChange={(quantity) => changeQuantity(index, quantity)}
                    />
                  </ItemRow>
                ),
            )}
          </ListCard>
        </Section>
        <FormTextField
          control={control}
          name="name"
          label={t('checkout:fields.name')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <EmailField control={control} name="receiptEmail" label={t('withdrawal.receiptEmail')} />
      </ScreenScroll>
      <ActionBar isStacked>
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        <Button
          label={t('withdrawal.confirm')}
          isLoading={mutation.isPending}
          onPress={() => submitWithdrawal()}
        />
      </ActionBar>
    </>
  );
}
